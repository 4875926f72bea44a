import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import TextButton from '@tonefall/components/atoms/TextButton'
import AppDialog from '@tonefall/components/molecules/AppDialog'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import type { DetectionChunks } from '@tonefall/store/detection-chunks'
import type { LogFilter } from '@tonefall/store/detection-log'
import { spacing } from '@tonefall/theme/metrics'
import { CATEGORY_GROUPS } from '@tonefall/utils/categories'
import React, { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import LoggedSoundList from './LoggedSoundList'

interface LogFilterBarProps {
    chunks: DetectionChunks
    filter: LogFilter
    onChange: (filter: LogFilter) => void
}

const LogFilterBar: React.FC<LogFilterBarProps> = ({
    chunks,
    filter,
    onChange,
}) => {
    const { t } = useTranslation()
    const getCategoryName = useCategoryName()
    const scrollViewRef = useRef<ScrollView>(null)
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    const categoryName =
        filter.categoryId === undefined
            ? null
            : getCategoryName(filter.categoryId)

    // The first two chips can also be selected from outside the bar.
    useEffect(() => {
        if (!filter.group) {
            scrollViewRef.current?.scrollTo({ x: 0, animated: false })
        }
    }, [filter])

    const closeDialog = (): void => setIsDialogOpen(false)

    const selectCategory = (categoryId: number): void => {
        closeDialog()
        onChange({ categoryId })
    }

    return (
        <>
            <ScrollView
                ref={scrollViewRef}
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.bar}
                contentContainerStyle={styles.chips}
            >
                <OutlinedChip
                    label={t('log.filters.all')}
                    isSelected={!filter.group && !categoryName}
                    onPress={() => onChange({})}
                />
                <OutlinedChip
                    label={categoryName ?? t('log.filters.sound')}
                    accessibilityLabel={
                        categoryName
                            ? t('log.filters.chosenSound', {
                                  name: categoryName,
                              })
                            : t('log.filters.chooseSound')
                    }
                    trailingIcon="menu-down"
                    isSelected={categoryName !== null}
                    onPress={() => setIsDialogOpen(true)}
                />
                {CATEGORY_GROUPS.map(group => (
                    <OutlinedChip
                        key={group}
                        label={t(`filter.groups.${group}`)}
                        isSelected={group === filter.group}
                        onPress={() => onChange({ group })}
                    />
                ))}
            </ScrollView>
            <AppDialog
                isVisible={isDialogOpen}
                title={t('log.filters.chooseSound')}
                onDismiss={closeDialog}
                actions={
                    <TextButton
                        label={t('common.cancel')}
                        onPress={closeDialog}
                    />
                }
            >
                <LoggedSoundList chunks={chunks} onSelect={selectCategory} />
            </AppDialog>
        </>
    )
}

const styles = StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0 },
    chips: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.xs,
    },
})

export default LogFilterBar
