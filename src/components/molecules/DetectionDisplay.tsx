import { useSetting } from '@tonefall/hooks/useSetting'
import { darkColors } from '@tonefall/theme/colors'
import { radii, spacing } from '@tonefall/theme/metrics'
import type { RecognizedSound } from '@tonefall/types/recognition'
import React from 'react'
import { StyleSheet, View } from 'react-native'

import RecognizedSoundLabel from './RecognizedSoundLabel'

const MAX_SOUND_COUNTS = { compact: 2, overlay: 4 }
const CHIP_HEIGHT = 32

interface DetectionDisplayProps {
    sounds: RecognizedSound[]
    /** Shows chips whatever the setting, where the panel would cover a reading. */
    isAlwaysCompact?: boolean
}

/** The recognized sounds as chips or as a panel, at the user's opacity. It belongs on a `PlotSurface`. */
const DetectionDisplay: React.FC<DetectionDisplayProps> = ({
    sounds,
    isAlwaysCompact,
}) => {
    const [storedMode] = useSetting('displayMode')
    const displayMode = isAlwaysCompact ? 'compact' : storedMode
    const [opacity] = useSetting('overlayOpacity')
    const isOverlay = displayMode === 'overlay'

    return (
        sounds.length > 0 && (
            <View
                style={[
                    isOverlay ? [styles.frame, styles.panel] : styles.chips,
                    { opacity },
                ]}
            >
                {sounds.slice(0, MAX_SOUND_COUNTS[displayMode]).map(sound => (
                    <RecognizedSoundLabel
                        key={sound.categoryId}
                        sound={sound}
                        hasConfidenceBar={isOverlay}
                        style={!isOverlay && [styles.frame, styles.chip]}
                    />
                ))}
            </View>
        )
    )
}

const styles = StyleSheet.create({
    frame: {
        backgroundColor: darkColors.surface,
        borderColor: darkColors.track,
        borderWidth: 1,
    },
    // A second chip that does not fit wraps out of view, so that it covers no reading and cuts no name short.
    chips: {
        height: CHIP_HEIGHT,
        overflow: 'hidden',
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: spacing.xs,
    },
    chip: {
        maxWidth: '100%',
        height: CHIP_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
    },
    panel: {
        alignSelf: 'flex-end',
        width: 208,
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.tile,
    },
})

export default DetectionDisplay
