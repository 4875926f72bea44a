import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import SliderRow from '@tonefall/components/molecules/SliderRow'
import SwitchRow from '@tonefall/components/molecules/SwitchRow'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import type { Tone } from '@tonefall/models/tone'
import { spacing } from '@tonefall/theme/metrics'
import { isNoiseWaveform } from '@tonefall/utils/tone-settings'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'

import FrequencyControl from './FrequencyControl'
import SweepControl from './SweepControl'

const VOLUME_RANGE_PERCENT = { min: 0, max: 100 }

interface ToneControlsProps {
    tone: Tone
    positionSec: number
    onChange: (changes: Partial<Tone>) => void
}

const ToneControls: React.FC<ToneControlsProps> = ({
    tone,
    positionSec,
    onChange,
}) => {
    const { t } = useTranslation()
    const { formatPercent } = useFormatters()
    const [isSpectrogramShown, setIsSpectrogramShown] = useSetting(
        'isToneSpectrogramShown',
    )

    const renderWaveformControl = (): ReactNode => {
        if (isNoiseWaveform(tone.waveform)) {
            return (
                <AppText color="mutedText" style={styles.description}>
                    {t(`generator.noiseDescriptions.${tone.waveform}`)}
                </AppText>
            )
        }
        return tone.waveform === 'sweep' ? (
            <SweepControl
                tone={tone}
                positionSec={positionSec}
                onChange={onChange}
            />
        ) : (
            <FrequencyControl frequencyHz={tone.freqHz} onChange={onChange} />
        )
    }

    return (
        <Card style={styles.card}>
            <View style={styles.waveformControl}>
                {renderWaveformControl()}
            </View>
            <Divider />
            <SliderRow
                label={t('generator.volume')}
                valueText={formatPercent(tone.volume / 100)}
                value={tone.volume}
                range={VOLUME_RANGE_PERCENT}
                step={1}
                accessibilityStep={5}
                onChange={volume => onChange({ volume })}
            />
            <Divider />
            <SwitchRow
                title={t('generator.showSpectrogram')}
                isOn={isSpectrogramShown}
                onChange={setIsSpectrogramShown}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
    // One height for every waveform keeps the tiles above from moving under the finger.
    waveformControl: {
        minHeight: 112,
        justifyContent: 'center',
        paddingTop: spacing.sm,
    },
    description: { paddingBottom: spacing.sm },
})

export default ToneControls
