import { useIsFocused } from '@react-navigation/native'
import ArtImportFailureDialog from '@tonefall/components/molecules/ArtImportFailureDialog'
import PlaybackNotice from '@tonefall/components/molecules/PlaybackNotice'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import SettingsAction from '@tonefall/components/molecules/SettingsAction'
import VolumeWarningDialog from '@tonefall/components/molecules/VolumeWarningDialog'
import ArtButtons from '@tonefall/components/organisms/ArtButtons'
import ArtControls from '@tonefall/components/organisms/ArtControls'
import ArtLiveView from '@tonefall/components/organisms/ArtLiveView'
import ArtPreview from '@tonefall/components/organisms/ArtPreview'
import CaptureNotice from '@tonefall/components/organisms/CaptureNotice'
import { useArtImport } from '@tonefall/hooks/useArtImport'
import { useArtPlayback } from '@tonefall/hooks/useArtPlayback'
import { useArtSelection } from '@tonefall/hooks/useArtSelection'
import { useCaptureRequest } from '@tonefall/hooks/useCaptureRequest'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { useVolumeWarning } from '@tonefall/hooks/useVolumeWarning'
import { CONTENT_COLUMN, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

const ArtScreen: React.FC = () => {
    const { t } = useTranslation()
    const isFocused = useIsFocused()
    const isLandscape = useIsLandscape()
    const selection = useArtSelection()
    const { source, grid, selectSource } = selection
    const artImport = useArtImport(image => selectSource({ image }))
    const playback = useArtPlayback(grid)
    const volumeWarning = useVolumeWarning(playback.play)
    const captureState = useCaptureState()

    const isPlaying = playback.state.status === 'playing'
    const isImporting = artImport.status === 'importing'
    const needsCapture = isFocused && (isPlaying || playback.hasJustCompleted)
    const isLiveViewShown = needsCapture && captureState.status === 'running'
    useCaptureRequest(needsCapture)
    const portraitPreviewStyle = isLiveViewShown
        ? styles.livePreviewPane
        : styles.previewPane

    // Android's picker sends the app to the background, which would leave a playback paused.
    const importImage = (): void => {
        playback.stop()
        artImport.importImage()
    }

    const buttons = (
        <ArtButtons
            isPlaying={isPlaying}
            isImporting={isImporting}
            onImport={importImage}
            onPlay={volumeWarning.requestPlayback}
            onStop={playback.stop}
        />
    )

    return (
        <ScreenLayout title={t('common.tabs.Art')} actions={<SettingsAction />}>
            <View
                style={[
                    styles.content,
                    isLandscape ? styles.row : styles.column,
                ]}
            >
                <View style={isLandscape ? styles.pane : portraitPreviewStyle}>
                    <ArtPreview
                        source={source}
                        grid={grid}
                        hasPlayhead={isPlaying && isFocused}
                        isImporting={isImporting}
                    />
                    {isLandscape && buttons}
                </View>
                <View style={[styles.pane, !isLandscape && styles.lowerPane]}>
                    <View style={styles.pane}>
                        {isLiveViewShown ? (
                            <ArtLiveView columnCount={grid.columnCount} />
                        ) : (
                            playback.state.status !== 'idle' && (
                                <ScrollView
                                    alwaysBounceVertical={false}
                                    style={styles.notice}
                                >
                                    <PlaybackNotice state={playback.state} />
                                    {isPlaying && <CaptureNotice />}
                                </ScrollView>
                            )
                        )}
                        <ArtControls
                            selection={selection}
                            isHidden={isLiveViewShown}
                            onImport={importImage}
                        />
                    </View>
                    {!isLandscape && buttons}
                </View>
            </View>
            <VolumeWarningDialog {...volumeWarning.dialogProps} />
            <ArtImportFailureDialog artImport={artImport} />
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md,
    },
    row: { flexDirection: 'row', gap: spacing.lg },
    column: {
        ...CONTENT_COLUMN,
        gap: spacing.sm,
    },
    previewPane: { flex: 5 },
    // Gives the preview and the live spectrogram similar proportions.
    livePreviewPane: { flex: 7 },
    pane: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
    // On a tablet, the preview takes the remaining height.
    lowerPane: { flex: 9, maxHeight: 520 },
    notice: { flexGrow: 0 },
})

export default ArtScreen
