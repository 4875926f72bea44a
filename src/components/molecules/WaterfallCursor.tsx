import { readCursorLevel } from '@tonefall/dsp/plots/cursor-reading'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import type { WaterfallViewport } from '@tonefall/hooks/useWaterfallPicture'
import type { PlotCursorState } from '@tonefall/types/plots'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import { getAxisFrequencyHz } from '@tonefall/utils/frequency-axis'
import React, { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import PlotCursor from './PlotCursor'

interface WaterfallCursorProps {
    cursor: PlotCursorState
    viewport: WaterfallViewport
    isVisible: boolean
}

const WaterfallCursor: React.FC<WaterfallCursorProps> = ({
    cursor: { position, stepFrequency },
    viewport,
    isVisible,
}) => {
    const { t } = useTranslation()
    const { formatNumber } = useFormatters()
    const { history } = useRuntime().spectrogramEngine
    const { size, axis, visibleFrameCount, rewindFrameCount } = viewport
    const ageFrames =
        rewindFrameCount +
        Math.round((1 - position.x / size.width) * visibleFrameCount)
    const fraction = 1 - position.y / size.height

    const readLevel = useCallback(() => {
        const frameIndex = history.getNewestIndex() - ageFrames
        return history.hasFrame(frameIndex)
            ? readCursorLevel(
                  history.getMeasuredPowers(frameIndex),
                  axis,
                  fraction,
                  size.height,
              )
            : { frequencyHz: getAxisFrequencyHz(axis, fraction), levelDb: null }
    }, [ageFrames, axis, fraction, history, size.height])
    const reading = usePlotReading(readLevel, isVisible)
    const timeText = t('common.duration.seconds', {
        seconds: formatNumber(-ageFrames * HOP_DURATION_SEC, 2),
    })

    return (
        <PlotCursor
            {...reading}
            position={position}
            size={size}
            timeText={timeText}
            onStepFrequency={stepFrequency}
        />
    )
}

export default WaterfallCursor
