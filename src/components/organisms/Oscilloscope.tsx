import AppText from '@tonefall/components/atoms/AppText'
import OscilloscopeGlass from '@tonefall/components/atoms/OscilloscopeGlass'
import OscilloscopeGraticule from '@tonefall/components/atoms/OscilloscopeGraticule'
import SizedView from '@tonefall/components/atoms/SizedView'
import OscilloscopeBeam from '@tonefall/components/molecules/OscilloscopeBeam'
import {
    HORIZONTAL_DIVISION_COUNT,
    selectAmplitudePerDivision,
    selectTimePerDivisionSec,
    VERTICAL_DIVISION_COUNT,
} from '@tonefall/dsp/oscilloscope-scale'
import { getSweepFrequencyHz } from '@tonefall/dsp/tone-clip'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useToneDescription } from '@tonefall/hooks/useToneDescription'
import type { Tone } from '@tonefall/models/tone'
import { MAX_CHROME_FONT_SCALE, TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import { phosphorColors } from '@tonefall/theme/phosphor-colors'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'

interface OscilloscopeProps {
    /** Selects the scales; the trace itself comes from the played samples. */
    tone: Tone
    positionSec: number
    isPlaying: boolean
    isVisible: boolean
    style?: StyleProp<ViewStyle>
}

function renderReadout(text: string): ReactNode {
    return (
        <AppText
            variant="footnote"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.readout}
        >
            {text}
        </AppText>
    )
}

const Oscilloscope: React.FC<OscilloscopeProps> = ({
    tone,
    positionSec,
    isPlaying,
    isVisible,
    style,
}) => {
    const { t } = useTranslation()
    const { formatNumber, formatPercent } = useFormatters()
    const describeTone = useToneDescription()
    const isSweeping = isPlaying && tone.waveform === 'sweep'

    const timePerDivisionSec = selectTimePerDivisionSec(tone, positionSec)
    const amplitudePerDivision = selectAmplitudePerDivision(tone)
    const timeText =
        timePerDivisionSec < 1e-3
            ? `${formatNumber(timePerDivisionSec * 1e6)} µs`
            : `${formatNumber(timePerDivisionSec * 1e3)} ms`
    const signalText = isSweeping
        ? `${formatNumber(getSweepFrequencyHz(tone, positionSec))} Hz`
        : t(`generator.waveforms.${tone.waveform}`)
    const summary = isPlaying
        ? t('generator.oscilloscope.summary', {
              tone: describeTone(tone),
              time: timeText,
          })
        : t('generator.oscilloscope.silentSummary')

    return (
        <View
            accessible
            role="img"
            aria-label={summary}
            style={[styles.bezel, style]}
        >
            <SizedView style={styles.screen}>
                {size => (
                    <>
                        <OscilloscopeGraticule {...size} />
                        <OscilloscopeBeam
                            {...size}
                            isPlaying={isPlaying}
                            isVisible={isVisible}
                            windowSampleCount={
                                HORIZONTAL_DIVISION_COUNT *
                                timePerDivisionSec *
                                SAMPLE_RATE_HZ
                            }
                            maxAmplitude={
                                (VERTICAL_DIVISION_COUNT / 2) *
                                amplitudePerDivision
                            }
                        />
                        <OscilloscopeGlass {...size} />
                    </>
                )}
            </SizedView>
            <View style={styles.readouts}>
                <View style={[styles.lamp, isPlaying && styles.litLamp]} />
                <View style={styles.status}>
                    {renderReadout(
                        isPlaying
                            ? signalText
                            : t('generator.oscilloscope.off'),
                    )}
                </View>
                {renderReadout(
                    t('generator.oscilloscope.perDivision', {
                        value: formatPercent(amplitudePerDivision),
                    }),
                )}
                {renderReadout(
                    t('generator.oscilloscope.perDivision', {
                        value: timeText,
                    }),
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    bezel: {
        padding: spacing.xs,
        borderRadius: radii.card + spacing.xs,
        borderWidth: 1,
        borderColor: phosphorColors.bezelEdge,
        backgroundColor: phosphorColors.bezel,
    },
    screen: {
        flex: 1,
        borderRadius: radii.card,
        overflow: 'hidden',
        backgroundColor: phosphorColors.screenEdge,
    },
    readouts: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        paddingTop: spacing.xs,
    },
    status: { flex: 1, marginLeft: -spacing.xs },
    readout: { color: phosphorColors.text, ...TABULAR_FIGURES },
    lamp: {
        width: spacing.sm,
        height: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: phosphorColors.screenCenter,
    },
    litLamp: {
        backgroundColor: phosphorColors.text,
        boxShadow: `0 0 6px ${phosphorColors.glow}`,
    },
})

export default Oscilloscope
