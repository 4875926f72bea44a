import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import {
    FREQUENCY_PRESETS,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import OptionMenu from './OptionMenu'

interface PresetMenuProps {
    renderAnchor: (openMenu: () => void) => ReactNode
}

/** Selects the app's frequency range preset. */
const PresetMenu: React.FC<PresetMenuProps> = ({ renderAnchor }) => {
    const { t } = useTranslation()
    const { formatFrequencyRange } = useFormatters()
    const [preset, setPreset] = useSetting('preset')

    return (
        <OptionMenu
            options={FREQUENCY_PRESETS.map(value => ({
                value,
                label: t(`common.presets.${value}`),
                description: formatFrequencyRange(PRESET_RANGES[value]),
            }))}
            selectedValue={preset}
            onSelect={setPreset}
            renderAnchor={renderAnchor}
        />
    )
}

export default PresetMenu
