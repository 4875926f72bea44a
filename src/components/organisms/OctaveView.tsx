import AppText from '@tonefall/components/atoms/AppText'
import SwitchIndicator from '@tonefall/components/atoms/SwitchIndicator'
import Touchable from '@tonefall/components/atoms/Touchable'
import BandChart from '@tonefall/components/molecules/BandChart'
import PeakHoldButton from '@tonefall/components/molecules/PeakHoldButton'
import PlotPage from '@tonefall/components/molecules/PlotPage'
import { useBandLevels } from '@tonefall/hooks/useBandLevels'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { usePlotReading } from '@tonefall/hooks/usePlotReading'
import { useSetting } from '@tonefall/hooks/useSetting'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { MIN_TOUCH_TARGET, spacing } from '@tonefall/theme/metrics'
import { maxIndex } from 'd3-array'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface OctaveViewProps {
    isVisible: boolean
}

const OctaveView: React.FC<OctaveViewProps> = ({ isVisible }) => {
    const { t } = useTranslation()
    const { formatNumber, formatTrimmedNumber } = useFormatters()
    const [resolution, setResolution] = useSetting('bandResolution')
    const { readLevels, resetPeaks } = useBandLevels(resolution, isVisible)
    const levels = usePlotReading(readLevels, isVisible)
    const isThirdOctave = resolution === 'thirdOctave'
    const loudestIndex = maxIndex(levels.levelsDb)
    const loudestLevelDb = levels.levelsDb[loudestIndex]
    const summary = Number.isFinite(loudestLevelDb)
        ? t('analyzer.bands.summary', {
              frequency: formatTrimmedNumber(levels.centersHz[loudestIndex]),
              level: formatNumber(loudestLevelDb),
          })
        : t('analyzer.bands.emptySummary')

    return (
        <PlotPage
            isVisible={isVisible}
            renderPlot={size => (
                <View accessible role="img" aria-label={summary}>
                    <BandChart
                        size={size}
                        levels={levels}
                        readLevels={readLevels}
                        isVisible={isVisible}
                    />
                </View>
            )}
            legend={<PeakHoldButton onReset={resetPeaks} />}
            controls={
                <Touchable
                    role="switch"
                    aria-label={t('analyzer.bands.thirdOctave')}
                    aria-checked={isThirdOctave}
                    onPress={() =>
                        setResolution(isThirdOctave ? 'octave' : 'thirdOctave')
                    }
                    style={styles.switch}
                >
                    <AppText
                        variant="control"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {t('analyzer.bands.thirdOctave')}
                    </AppText>
                    <SwitchIndicator isOn={isThirdOctave} />
                </Touchable>
            }
        />
    )
}

const styles = StyleSheet.create({
    switch: {
        height: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
    },
})

export default OctaveView
