import { useNavigation } from '@react-navigation/native'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import SoundSearchField from '@tonefall/components/molecules/SoundSearchField'
import CategoryGroupList from '@tonefall/components/organisms/CategoryGroupList'
import CategorySearchResults from '@tonefall/components/organisms/CategorySearchResults'
import { useCategorySearch } from '@tonefall/hooks/useCategorySearch'
import { CONTENT_COLUMN, spacing } from '@tonefall/theme/metrics'
import React, { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const SoundFilterScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [query, setQuery] = useState('')
    const deferredQuery = useDeferredValue(query)
    const matchingIds = useCategorySearch(deferredQuery)

    return (
        <ScreenLayout title={t('filter.title')} onBack={navigation.goBack}>
            <View style={styles.column}>
                <View style={styles.search}>
                    <SoundSearchField query={query} onChange={setQuery} />
                </View>
                {matchingIds ? (
                    // The key shows each query's results from the top.
                    <CategorySearchResults
                        key={deferredQuery}
                        categoryIds={matchingIds}
                    />
                ) : (
                    <CategoryGroupList />
                )}
            </View>
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    column: {
        flex: 1,
        ...CONTENT_COLUMN,
    },
    search: {
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
})

export default SoundFilterScreen
