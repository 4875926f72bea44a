import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import { BinColumns } from '@tonefall/dsp/plots/bin-columns'
import { createStripPath } from '@tonefall/dsp/plots/spectrum-paths'
import { usePlotDrawing } from '@tonefall/hooks/usePlotDrawing'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { WaterfallViewport } from '@tonefall/hooks/useWaterfallPicture'
import React, { useCallback, useMemo } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

export const SPECTRUM_STRIP_WIDTH = 44

const POINTS_PER_COLUMN = 2
const TRACE_WIDTH = SPECTRUM_STRIP_WIDTH - 4

interface SpectrumStripProps {
    viewport: WaterfallViewport
    isVisible: boolean
}

/** The spectrum of the frame at the waterfall's right edge. */
const SpectrumStrip: React.FC<SpectrumStripProps> = ({
    viewport: { axis, size, rewindFrameCount },
    isVisible,
}) => {
    const { colors } = useTheme()
    const { spectrogramEngine } = useRuntime()
    const path = useSharedValue(EMPTY_PATH)
    const { height } = size
    const columns = useMemo(
        () => new BinColumns(axis, height / POINTS_PER_COLUMN),
        [axis, height],
    )

    const drawStrip = useCallback(() => {
        const { history } = spectrogramEngine
        const frameIndex = history.getNewestIndex() - rewindFrameCount
        if (history.hasFrame(frameIndex)) {
            path.set(
                createStripPath(
                    columns,
                    history.getLevelCodes(frameIndex),
                    spectrogramEngine.getColorRange(),
                    { width: TRACE_WIDTH, height },
                ),
            )
        }
    }, [columns, height, path, rewindFrameCount, spectrogramEngine])
    usePlotDrawing(drawStrip, isVisible)

    return (
        <Svg width={SPECTRUM_STRIP_WIDTH} height={height}>
            <LivePath
                path={path}
                stroke={colors.accent}
                fill={colors.accent}
                fillOpacity={0.22}
            />
        </Svg>
    )
}

export default SpectrumStrip
