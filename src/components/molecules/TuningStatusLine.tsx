import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import { TUNING_APPEARANCES } from '@tonefall/theme/tuning-appearance'
import type { TuningStatus } from '@tonefall/utils/tuning'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const APPEARANCES = {
    ...TUNING_APPEARANCES,
    listening: { color: 'mutedText', icon: 'microphone-outline' },
    paused: { color: 'mutedText', icon: 'microphone-off' },
} as const

interface TuningStatusLineProps {
    /** Absent without a pitch. */
    status?: TuningStatus
}

/** Says which way to tune, or whether the tuner is listening. */
const TuningStatusLine: React.FC<TuningStatusLineProps> = ({ status }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const isInterrupted = useCaptureState().status === 'interrupted'
    const shownStatus = status ?? (isInterrupted ? 'paused' : 'listening')
    const { color, icon } = APPEARANCES[shownStatus]

    return (
        <View style={styles.row}>
            <Icon name={icon} size={20} color={colors[color]} />
            <AppText
                variant="rowTitle"
                color={color}
                // A second line would resize the dial whenever the status changes.
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.text}
            >
                {t(`tuner.status.${shownStatus}`)}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
    },
    text: { flexShrink: 1 },
})

export default TuningStatusLine
