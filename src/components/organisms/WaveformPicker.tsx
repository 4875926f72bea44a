import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import WaveformIcon from '@tonefall/components/atoms/WaveformIcon'
import ChoiceTile from '@tonefall/components/molecules/ChoiceTile'
import { useTheme } from '@tonefall/hooks/useTheme'
import { type Tone, type Waveform, WAVEFORMS } from '@tonefall/models/tone'
import { fontFamilies, MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const TILES_PER_ROW = 4

interface WaveformPickerProps {
    waveform: Waveform
    onChange: (changes: Partial<Tone>) => void
    onOpenRoomTest: () => void
}

/** The seven waveforms in two rows. The eighth cell opens the room test. */
const WaveformPicker: React.FC<WaveformPickerProps> = ({
    waveform: selectedWaveform,
    onChange,
    onOpenRoomTest,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()

    const renderTile = (waveform: Waveform): ReactNode => (
        <ChoiceTile
            key={waveform}
            label={t(`generator.waveforms.${waveform}`)}
            renderIcon={color => (
                <WaveformIcon waveform={waveform} color={color} />
            )}
            isSelected={waveform === selectedWaveform}
            onPress={() => onChange({ waveform })}
            style={styles.cell}
        />
    )

    return (
        <View
            role="radiogroup"
            aria-label={t('generator.waveform')}
            style={styles.grid}
        >
            <View style={styles.row}>
                {WAVEFORMS.slice(0, TILES_PER_ROW).map(renderTile)}
            </View>
            <View style={styles.row}>
                {WAVEFORMS.slice(TILES_PER_ROW).map(renderTile)}
                <Touchable
                    aria-label={t('generator.roomTest')}
                    onPress={onOpenRoomTest}
                    style={[
                        styles.cell,
                        styles.link,
                        { borderColor: colors.accent },
                    ]}
                >
                    <Icon name="home-sound-in-outline" color={colors.accent} />
                    <AppText
                        variant="footnote"
                        color="accent"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                        style={styles.linkLabel}
                    >
                        {t('generator.roomTest')}
                    </AppText>
                </Touchable>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    grid: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    cell: { flex: 1 },
    // The border counts toward the padding of the other cells, so that all are equally wide.
    link: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        padding: spacing.xs - 1,
        borderWidth: 1,
        borderRadius: radii.tile,
    },
    linkLabel: { fontFamily: fontFamilies.semiBold, textAlign: 'center' },
})

export default React.memo(WaveformPicker)
