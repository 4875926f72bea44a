import { useNavigation } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import { CONTENT_COLUMN, spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'

import licenseNotices from './license-notices.json'

/** The license texts of the bundled software, as written by `npm run licenses`. */
const LicensesScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <ScreenLayout title={t('about.licenses')} onBack={navigation.goBack}>
            <FlatList
                data={licenseNotices}
                initialNumToRender={3}
                contentContainerStyle={styles.list}
                renderItem={({ item: { names, text } }) => (
                    <Card style={styles.notice}>
                        <AppText role="heading" variant="rowTitle">
                            {names.join(', ')}
                        </AppText>
                        <AppText variant="caption" color="mutedText">
                            {text}
                        </AppText>
                    </Card>
                )}
            />
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    list: {
        ...CONTENT_COLUMN,
        gap: spacing.md,
        padding: spacing.lg,
        paddingTop: 0,
    },
    notice: { gap: spacing.sm },
})

export default LicensesScreen
