import FilledButton from '@tonefall/components/atoms/FilledButton'
import IconAction from '@tonefall/components/atoms/IconAction'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import { useScaledWindowWidth } from '@tonefall/hooks/useScaledWindowWidth'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** Below this scaled window width, the import button shows an icon in place of its label. */
const MIN_LABELLED_WIDTH = 350

interface ArtButtonsProps {
    isPlaying: boolean
    isImporting: boolean
    onImport: () => void
    onPlay: () => void
    onStop: () => void
}

const ArtButtons: React.FC<ArtButtonsProps> = ({
    isPlaying,
    isImporting,
    onImport,
    onPlay,
    onStop,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const hasImportLabel = useScaledWindowWidth() >= MIN_LABELLED_WIDTH
    const importProps = {
        label: t('art.import'),
        isDisabled: isImporting,
        onPress: onImport,
    }

    return (
        <View style={styles.row}>
            {hasImportLabel ? (
                <OutlinedButton {...importProps} style={styles.button} />
            ) : (
                <View
                    style={[styles.iconOutline, { borderColor: colors.accent }]}
                >
                    <IconAction
                        {...importProps}
                        icon="image-plus"
                        color="accent"
                    />
                </View>
            )}
            <FilledButton
                label={t(isPlaying ? 'common.stop' : 'common.play')}
                icon={isPlaying ? 'stop' : 'play'}
                isDisabled={isImporting}
                onPress={isPlaying ? onStop : onPlay}
                style={styles.button}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1 },
    iconOutline: {
        alignSelf: 'center',
        padding: 1,
        borderWidth: 1,
        borderRadius: radii.pill,
    },
})

export default ArtButtons
