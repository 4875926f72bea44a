import CentsAxis, {
    CENTS_AXIS_WIDTH,
    createCentsScale,
} from '@tonefall/components/atoms/CentsAxis'
import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { usePlotTicks } from '@tonefall/hooks/usePlotTicks'
import { useTheme } from '@tonefall/hooks/useTheme'
import { TRACE_DURATION_SEC } from '@tonefall/hooks/useTuning'
import type { PlotSize } from '@tonefall/types/plots'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import type { PlotArea } from '@tonefall/utils/axis-ticks'
import type { Note } from '@tonefall/utils/notes'
import { ticks } from 'd3-array'
import { scaleLinear } from 'd3-scale'
import React, { type RefObject, useCallback, useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

const TOP_MARGIN = 26
const RIGHT_MARGIN = 20
const TICK_AGES_SEC = ticks(0, TRACE_DURATION_SEC, 4)

interface PitchTraceChartProps extends PlotSize {
    /** One entry per hop, the latest last. */
    noteHistory: RefObject<(Note | null)[]>
    isVisible: boolean
}

function createAgeScale(area: PlotArea): (ageSec: number) => number {
    return scaleLinear([TRACE_DURATION_SEC, 0], [area.left, area.right])
}

/** The line breaks where the note changes. */
function createTracePath(notes: (Note | null)[], area: PlotArea): string {
    const getX = createAgeScale(area)
    const getY = createCentsScale(area)
    const commands = notes.map((note, index) => {
        if (!note) {
            return ''
        }
        const command = notes[index - 1]?.midiNote === note.midiNote ? 'L' : 'M'
        const x = getX((notes.length - 1 - index) * HOP_DURATION_SEC)
        return `${command}${x.toFixed(1)} ${getY(note.offsetCents).toFixed(1)}`
    })
    return commands.join('') || EMPTY_PATH
}

/** The offset from the nearest note over time. */
const PitchTraceChart: React.FC<PitchTraceChartProps> = ({
    width,
    height,
    noteHistory,
    isVisible,
}) => {
    const { colors } = useTheme()
    const { formatAgeTick } = usePlotTicks()
    const path = useSharedValue(EMPTY_PATH)

    const area = useMemo(
        () => ({
            left: CENTS_AXIS_WIDTH,
            top: TOP_MARGIN,
            right: width - RIGHT_MARGIN,
            bottom: height - HORIZONTAL_AXIS_HEIGHT - 4,
        }),
        [height, width],
    )
    const getX = createAgeScale(area)
    const timeTicks = TICK_AGES_SEC.map(ageSec => ({
        position: getX(ageSec),
        label: formatAgeTick(ageSec),
    }))

    const drawTrace = useCallback(
        () => path.set(createTracePath(noteHistory.current, area)),
        [area, noteHistory, path],
    )
    usePlotDrawing(drawTrace, isVisible)

    return (
        <>
            <Svg width={width} height={height}>
                <CentsAxis area={area} />
                <HorizontalAxis area={area} ticks={timeTicks} width={width} />
            </Svg>
            <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
                <LivePath
                    path={path}
                    stroke={colors.secondaryAccent}
                    strokeWidth={2}
                    strokeLinecap="round"
                />
            </Svg>
        </>
    )
}

export default React.memo(PitchTraceChart)
