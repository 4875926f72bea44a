import AppText from '@tonefall/components/atoms/AppText'
import IconAction from '@tonefall/components/atoms/IconAction'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

export interface ScreenHeaderProps {
    title: string
    /** Shows a back arrow. */
    onBack?: () => void
    actions?: ReactNode
}

const ScreenHeader: React.FC<ScreenHeaderProps> = ({
    title,
    onBack,
    actions,
}) => {
    const { t } = useTranslation()

    return (
        <View style={[styles.header, onBack && styles.headerWithBack]}>
            {onBack && (
                <IconAction
                    icon="arrow-left"
                    label={t('common.back')}
                    onPress={onBack}
                />
            )}
            <AppText
                role="heading"
                variant="screenTitle"
                color="accent"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.title}
            >
                {title}
            </AppText>
            {actions}
        </View>
    )
}

const styles = StyleSheet.create({
    header: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
    },
    headerWithBack: { paddingLeft: spacing.xs },
    title: { flex: 1 },
})

export default ScreenHeader
