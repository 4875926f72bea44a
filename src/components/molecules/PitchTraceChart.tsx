import CentsAxis, {
    CENTS_AXIS_WIDTH,
    createCentsScale,
} from '@tonefall/components/atoms/CentsAxis'
import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import { useAnalyzerEvent } from '@tonefall/hooks/useAnalyzerEvent'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import { TRACE_DURATION_SEC } from '@tonefall/hooks/useTuning'
import type { PlotSize } from '@tonefall/types/plots'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import type { Note } from '@tonefall/utils/notes'
import { scaleLinear } from 'd3-scale'
import React, { type RefObject } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

const TOP_MARGIN = 26
const RIGHT_MARGIN = 20

interface PitchTraceChartProps extends PlotSize {
    /** One entry per hop, the latest last. */
    noteHistory: RefObject<(Note | null)[]>
    isVisible: boolean
}

/** The offset from the nearest note over time. The line breaks where the note changes. */
const PitchTraceChart: React.FC<PitchTraceChartProps> = ({
    width,
    height,
    noteHistory,
    isVisible,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatNumber } = useFormatters()
    const path = useSharedValue(EMPTY_PATH)
    const area = {
        left: CENTS_AXIS_WIDTH,
        top: TOP_MARGIN,
        right: width - RIGHT_MARGIN,
        bottom: height - HORIZONTAL_AXIS_HEIGHT - 4,
    }
    const getX = scaleLinear([-TRACE_DURATION_SEC, 0], [area.left, area.right])
    const getY = createCentsScale(area)
    const timeTicks = getX.ticks(4).map(timeSec => ({
        position: getX(timeSec),
        label:
            timeSec === 0
                ? t('common.now')
                : t('common.duration.seconds', {
                      seconds: formatNumber(timeSec),
                  }),
    }))

    const drawTrace = (): void => {
        const notes = noteHistory.current
        const commands = notes.map((note, index) => {
            if (!note) {
                return ''
            }
            const command =
                notes[index - 1]?.midiNote === note.midiNote ? 'L' : 'M'
            const x = getX((index + 1 - notes.length) * HOP_DURATION_SEC)
            return `${command}${x.toFixed(1)} ${getY(note.offsetCents).toFixed(1)}`
        })
        path.set(commands.join('') || EMPTY_PATH)
    }
    useAnalyzerEvent('draw', drawTrace, isVisible)

    return (
        <Svg width={width} height={height}>
            <CentsAxis area={area} />
            <HorizontalAxis area={area} ticks={timeTicks} width={width} />
            <LivePath
                path={path}
                stroke={colors.secondaryAccent}
                strokeWidth={2}
                strokeLinecap="round"
            />
        </Svg>
    )
}

export default React.memo(PitchTraceChart)
