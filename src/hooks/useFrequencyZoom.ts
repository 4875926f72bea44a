import type { FrequencyScale } from '@tonefall/models/settings'
import type { FrequencyAxis } from '@tonefall/types/plots'
import { zoomRange, type ZoomStep } from '@tonefall/utils/frequency-axis'
import {
    type FrequencyRange,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'
import { useMemo, useState } from 'react'

import { useSetting } from './useSetting'

export interface FrequencyZoom {
    axis: FrequencyAxis
    isZoomed: boolean
    applyZoom: (step: ZoomStep) => void
    resetZoom: () => void
}

/** The frequency axis of a plot: the preset's range, or a part of it until the preset changes. */
export function useFrequencyZoom(scale: FrequencyScale): FrequencyZoom {
    const [preset] = useSetting('preset')
    const [zoomedPreset, setZoomedPreset] = useState(preset)
    const [zoomedRange, setZoomedRange] = useState<FrequencyRange | null>(null)
    if (zoomedPreset !== preset) {
        setZoomedPreset(preset)
        setZoomedRange(null)
    }
    const presetRange = PRESET_RANGES[preset]
    const axis = useMemo(
        () => ({ ...(zoomedRange ?? presetRange), scale }),
        [presetRange, scale, zoomedRange],
    )

    return {
        axis,
        isZoomed: zoomedRange !== null,
        applyZoom: step =>
            setZoomedRange(range =>
                zoomRange(
                    { ...presetRange, scale },
                    range ?? presetRange,
                    step,
                ),
            ),
        resetZoom: () => setZoomedRange(null),
    }
}
