import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import { applyOpacity } from '@tonefall/theme/colors'
import React, { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'

const POLL_INTERVAL_MS = 100

interface ArtPlayheadProps {
    durationSec: number
    width: number
    backgroundColor: string
}

/** Fills its parent, and dims the part of the picture that has not played yet. */
const ArtPlayhead: React.FC<ArtPlayheadProps> = ({
    durationSec,
    width,
    backgroundColor,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { playbackEngine } = useRuntime()
    const progress = useSharedValue(0)
    const [elapsedSec, setElapsedSec] = useState(0)

    useEffect(() => {
        const timer = setInterval(() => {
            const positionSec = playbackEngine.getPositionSec()
            const nextPositionSec = positionSec + POLL_INTERVAL_MS / 1000
            progress.set(
                withTiming(nextPositionSec / durationSec, {
                    duration: POLL_INTERVAL_MS,
                    easing: Easing.linear,
                }),
            )
            setElapsedSec(Math.floor(positionSec))
        }, POLL_INTERVAL_MS)
        return () => clearInterval(timer)
    }, [playbackEngine, progress, durationSec])

    const positionStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: progress.get() * width }],
    }))

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('art.progress')}
            aria-valuemin={0}
            aria-valuemax={Math.ceil(durationSec)}
            aria-valuenow={elapsedSec}
            style={[StyleSheet.absoluteFill, styles.frame]}
        >
            <Animated.View
                style={[
                    styles.unplayedPart,
                    {
                        borderLeftColor: colors.text,
                        backgroundColor: applyOpacity(backgroundColor, 0.6),
                    },
                    positionStyle,
                ]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    unplayedPart: { flex: 1, borderLeftWidth: 2 },
})

export default ArtPlayhead
