import AppText from '@tonefall/components/atoms/AppText'
import ColorKey from '@tonefall/components/molecules/ColorKey'
import FrequencyAxisControls from '@tonefall/components/molecules/FrequencyAxisControls'
import PlotPage from '@tonefall/components/molecules/PlotPage'
import { useFrequencyZoom } from '@tonefall/hooks/useFrequencyZoom'
import { useSetting } from '@tonefall/hooks/useSetting'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import SurfacePlot from './SurfacePlot'

interface SurfaceViewProps {
    isVisible: boolean
}

/** The 3D spectrogram. It shares the waterfall's frequency scale. */
const SurfaceView: React.FC<SurfaceViewProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const [scale, setScale] = useSetting('waterfallScale')
    const { axis } = useFrequencyZoom(scale)

    return (
        <PlotPage
            isVisible={isVisible}
            renderPlot={size => (
                <SurfacePlot size={size} axis={axis} isVisible={isVisible} />
            )}
            legend={<ColorKey isVisible={isVisible} />}
            controls={
                <>
                    <AppText
                        variant="footnote"
                        color="mutedText"
                        numberOfLines={2}
                        adjustsFontSizeToFit
                        allowFontScaling={false}
                        style={styles.hint}
                    >
                        {t('plots.surface.hint')}
                    </AppText>
                    <FrequencyAxisControls
                        scale={scale}
                        onScaleChange={setScale}
                    />
                </>
            }
        />
    )
}

const styles = StyleSheet.create({
    hint: { flex: 1, textAlign: 'center' },
})

export default SurfaceView
