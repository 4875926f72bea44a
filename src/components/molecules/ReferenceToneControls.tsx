import IconAction from '@tonefall/components/atoms/IconAction'
import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import type { ReferenceTone } from '@tonefall/hooks/useReferenceTone'
import { formatNoteName } from '@tonefall/utils/notes'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** Plays and stops the reference tone, and transposes it while it plays. */
const ReferenceToneControls: React.FC<ReferenceTone> = ({
    note,
    playbackState,
    playTone,
    stopTone,
    transposeTone,
}) => {
    const { t } = useTranslation()
    const isPlaying = playbackState.status === 'playing'

    return (
        <View style={styles.row}>
            <OutlinedChip
                label={t(
                    isPlaying
                        ? 'tuner.referenceTone.stop'
                        : 'tuner.referenceTone.play',
                    {
                        note: formatNoteName(note.noteName),
                    },
                )}
                icon={isPlaying ? 'stop' : 'volume-high'}
                isSelected={isPlaying}
                onPress={isPlaying ? stopTone : playTone}
            />
            {isPlaying && (
                <>
                    <IconAction
                        icon="minus-circle-outline"
                        color="accent"
                        label={t('tuner.referenceTone.lower')}
                        onPress={() => transposeTone(-1)}
                    />
                    <IconAction
                        icon="plus-circle-outline"
                        color="accent"
                        label={t('tuner.referenceTone.higher')}
                        onPress={() => transposeTone(1)}
                    />
                </>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
})

export default ReferenceToneControls
