import { useIsFocused, useNavigation } from '@react-navigation/native'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import IconAction from '@tonefall/components/atoms/IconAction'
import PlaybackNotice from '@tonefall/components/molecules/PlaybackNotice'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import SettingsAction from '@tonefall/components/molecules/SettingsAction'
import ToneControls from '@tonefall/components/organisms/ToneControls'
import ToneDisplay from '@tonefall/components/organisms/ToneDisplay'
import TonePresetsDialog from '@tonefall/components/organisms/TonePresetsDialog'
import WaveformPicker from '@tonefall/components/organisms/WaveformPicker'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { usePlaybackPositionSec } from '@tonefall/hooks/usePlaybackPositionSec'
import { useToneGenerator } from '@tonefall/hooks/useToneGenerator'
import { spacing } from '@tonefall/theme/metrics'
import React, { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

const GeneratorScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const isFocused = useIsFocused()
    const isLandscape = useIsLandscape()
    const { tone, playbackState, changeTone, playTone, stopTone } =
        useToneGenerator()
    const [arePresetsShown, setArePresetsShown] = useState(false)
    const isPlaying = playbackState.status === 'playing'
    const positionSec = usePlaybackPositionSec(
        isPlaying && isFocused && tone.waveform === 'sweep',
    )

    const openRoomTest = useCallback(() => {
        stopTone()
        navigation.navigate('RoomTest')
    }, [navigation, stopTone])

    const display = (
        <ToneDisplay
            tone={tone}
            positionSec={positionSec}
            isPlaying={isPlaying}
            isVisible={isFocused}
        />
    )
    const controls = (
        <>
            <WaveformPicker
                waveform={tone.waveform}
                onChange={changeTone}
                onOpenRoomTest={openRoomTest}
            />
            <ToneControls
                tone={tone}
                positionSec={positionSec}
                onChange={changeTone}
            />
        </>
    )
    const transport = (
        <View style={[styles.stack, !isLandscape && styles.fill]}>
            <PlaybackNotice state={playbackState} />
            {isPlaying ? (
                <FilledButton
                    icon="stop"
                    label={t('common.stop')}
                    onPress={stopTone}
                />
            ) : (
                <FilledButton
                    icon="play"
                    label={t(
                        playbackState.status === 'paused'
                            ? 'common.resume'
                            : 'common.play',
                    )}
                    onPress={playTone}
                />
            )}
        </View>
    )

    return (
        <ScreenLayout
            title={t('common.tabs.Generator')}
            actions={
                <>
                    <IconAction
                        icon="bookmark-outline"
                        label={t('generator.presets.title')}
                        onPress={() => setArePresetsShown(true)}
                    />
                    <SettingsAction />
                </>
            }
            isScrollable={!isLandscape}
            footer={!isLandscape && transport}
        >
            {isLandscape ? (
                <View style={styles.columns}>
                    <View style={[styles.fill, styles.stack]}>
                        <ScrollView contentContainerStyle={styles.column}>
                            {display}
                        </ScrollView>
                        {transport}
                    </View>
                    <ScrollView
                        style={styles.fill}
                        contentContainerStyle={styles.column}
                    >
                        {controls}
                    </ScrollView>
                </View>
            ) : (
                <>
                    {display}
                    {controls}
                </>
            )}
            {arePresetsShown && (
                <TonePresetsDialog
                    tone={tone}
                    onApply={changeTone}
                    onClose={() => setArePresetsShown(false)}
                />
            )}
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    stack: { gap: spacing.sm },
    columns: {
        flex: 1,
        flexDirection: 'row',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
    column: { flexGrow: 1, gap: spacing.md },
})

export default GeneratorScreen
