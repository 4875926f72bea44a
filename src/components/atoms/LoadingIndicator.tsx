import { useTheme } from '@tonefall/hooks/useTheme'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

/** A spinner centred in the available space. */
const LoadingIndicator: React.FC = () => {
    const { t } = useTranslation()
    const { colors } = useTheme()

    return (
        <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            size="large"
            color={colors.accent}
            style={styles.indicator}
        />
    )
}

const styles = StyleSheet.create({
    indicator: { flex: 1 },
})

export default LoadingIndicator
