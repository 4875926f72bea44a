import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import WaveformIcon from '@tonefall/components/atoms/WaveformIcon'
import ChoiceTile from '@tonefall/components/molecules/ChoiceTile'
import TileGrid from '@tonefall/components/molecules/TileGrid'
import { useTheme } from '@tonefall/hooks/useTheme'
import { type Tone, type Waveform, WAVEFORMS } from '@tonefall/models/tone'
import { fontFamilies, MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

interface WaveformPickerProps {
    waveform: Waveform
    onChange: (changes: Partial<Tone>) => void
    onOpenRoomTest: () => void
}

/** The seven waveforms, and an eighth tile that opens the room test. */
const WaveformPicker: React.FC<WaveformPickerProps> = ({
    waveform: selectedWaveform,
    onChange,
    onOpenRoomTest,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()

    const renderTile = (waveform: Waveform): ReactElement => (
        <ChoiceTile
            key={waveform}
            label={t(`generator.waveforms.${waveform}`)}
            renderIcon={color => (
                <WaveformIcon waveform={waveform} color={color} />
            )}
            isSelected={waveform === selectedWaveform}
            onPress={() => onChange({ waveform })}
            style={styles.tile}
        />
    )

    const roomTestTile = (
        <Touchable
            key="roomTest"
            aria-label={t('generator.roomTest')}
            onPress={onOpenRoomTest}
            style={[styles.tile, styles.link, { borderColor: colors.accent }]}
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
    )

    return (
        <TileGrid
            label={t('generator.waveform')}
            tiles={[...WAVEFORMS.map(renderTile), roomTestTile]}
        />
    )
}

const styles = StyleSheet.create({
    // The narrow padding keeps a label of seven full-width characters on one line.
    tile: { flexGrow: 1, paddingHorizontal: 2 },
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
