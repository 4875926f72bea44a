import { NavigationRouteContext } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { usePlaybackState } from '@tonefall/hooks/usePlaybackState'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import { useToneDescription } from '@tonefall/hooks/useToneDescription'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface PlaybackBarProps {
    bottomInset: number
}

/** Names and stops a tone or picture that was started on another screen; renders nothing otherwise. */
const PlaybackBar: React.FC<PlaybackBarProps> = ({ bottomInset }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const verticalMargin = useIsLandscape() ? 0 : spacing.sm
    const { playbackEngine } = useRuntime()
    // `useRoute` would throw on the recovery screen, which is outside the navigator.
    const routeName = useContext(NavigationRouteContext)?.name
    const [tone] = useSetting('tone')
    const describeTone = useToneDescription()
    const isTonePlaying = usePlaybackState('generator').status === 'playing'
    const isArtPlaying = usePlaybackState('art').status === 'playing'
    const ownerRouteName = isTonePlaying ? 'Generator' : 'Art'

    if (!(isTonePlaying || isArtPlaying) || routeName === ownerRouteName) {
        return null
    }
    const ownerName = t(`common.tabs.${ownerRouteName}`)

    return (
        <View
            style={[
                styles.bar,
                {
                    marginTop: verticalMargin,
                    marginBottom: verticalMargin + bottomInset,
                    backgroundColor: colors.surface,
                    borderColor: colors.divider,
                },
            ]}
        >
            <Icon name="volume-high" size={20} color={colors.accent} />
            <AppText
                variant="control"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.title}
            >
                {isTonePlaying ? describeTone(tone) : ownerName}
            </AppText>
            <OutlinedChip
                icon="stop"
                label={t('common.stop')}
                accessibilityLabel={`${t('common.stop')}, ${ownerName}`}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                onPress={() => playbackEngine.stop()}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginHorizontal: spacing.sm,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderWidth: 1,
        borderRadius: radii.tile,
    },
    title: { flex: 1 },
})

export default PlaybackBar
