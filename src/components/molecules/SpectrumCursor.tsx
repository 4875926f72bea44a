import { readCursorLevel } from '@tonefall/dsp/plots/cursor-reading'
import type { AveragedSpectrum } from '@tonefall/engine/plots/averaged-spectrum'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import type {
    FrequencyAxis,
    LevelRange,
    PlotCursorState,
    PlotSize,
} from '@tonefall/types/plots'
import { getLevelFraction } from '@tonefall/utils/level-axis'
import React, { useCallback } from 'react'

import PlotCursor from './PlotCursor'

interface SpectrumCursorProps {
    cursor: PlotCursorState
    spectrum: AveragedSpectrum
    axis: FrequencyAxis
    levelAxis: LevelRange
    size: PlotSize
    isVisible: boolean
}

/** A cursor that follows the measured level at its frequency. */
const SpectrumCursor: React.FC<SpectrumCursorProps> = ({
    cursor,
    spectrum,
    axis,
    levelAxis,
    size,
    isVisible,
}) => {
    const { x } = cursor.position
    const { width, height } = size
    const readLevel = useCallback(
        () => readCursorLevel(spectrum.measuredPowers, axis, x / width, width),
        [axis, spectrum, width, x],
    )
    const reading = usePlotReading(readLevel, isVisible)
    const y = height * (1 - getLevelFraction(levelAxis, reading.levelDb))

    return (
        <PlotCursor
            {...reading}
            position={{ x, y }}
            isReadoutAtTop
            size={size}
            onStepFrequency={cursor.stepFrequency}
        />
    )
}

export default SpectrumCursor
