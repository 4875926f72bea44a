import PlotButton from '@tonefall/components/atoms/PlotButton'
import type { FrequencyScale } from '@tonefall/models/settings'
import React from 'react'
import { useTranslation } from 'react-i18next'

interface FrequencyAxisControlsProps {
    scale: FrequencyScale
    onScaleChange: (scale: FrequencyScale) => void
    /** Set while the axis is zoomed. */
    onZoomReset?: () => void
}

const FrequencyAxisControls: React.FC<FrequencyAxisControlsProps> = ({
    scale,
    onScaleChange,
    onZoomReset,
}) => {
    const { t } = useTranslation()

    return (
        <>
            {onZoomReset && (
                <PlotButton
                    icon="magnify-close"
                    color="accent"
                    accessibilityLabel={t('plots.zoom.reset')}
                    onPress={onZoomReset}
                />
            )}
            <PlotButton
                icon="swap-vertical"
                label={t(`plots.scale.${scale}.label`)}
                accessibilityLabel={t(`plots.scale.${scale}.description`)}
                onPress={() =>
                    onScaleChange(scale === 'linear' ? 'logarithmic' : 'linear')
                }
            />
        </>
    )
}

export default FrequencyAxisControls
