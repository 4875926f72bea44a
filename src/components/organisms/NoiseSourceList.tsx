import AppText from '@tonefall/components/atoms/AppText'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import TextButton from '@tonefall/components/atoms/TextButton'
import ListRow from '@tonefall/components/molecules/ListRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useCategoryName } from '@tonefall/hooks/useCategoryName'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSourceColors } from '@tonefall/hooks/useSourceColors'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { NoiseSource } from '@tonefall/models/session'
import { TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import React, { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

const INITIAL_ROW_COUNT = 8
const SPECIAL_SOURCE_ICONS = {
    unidentified: 'help',
    playback: 'speaker',
} as const

interface NoiseSourceListProps {
    noiseSources: NoiseSource[]
}

/** Each source's share of a session's energy, largest first. */
const NoiseSourceList: React.FC<NoiseSourceListProps> = ({ noiseSources }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatNumber, formatPercent } = useFormatters()
    const getCategoryName = useCategoryName()
    const sourceColors = useSourceColors(noiseSources)
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)

    const renderRow = ({
        source,
        sharePercent,
        levelDbA,
        eventCount,
    }: NoiseSource): ReactNode => {
        const isCategory = typeof source === 'number'
        const color =
            (isCategory && sourceColors.get(source)) || colors.mutedText
        const level = formatNumber(levelDbA, 1)
        return (
            <View key={source} accessible>
                <ListRow
                    title={
                        isCategory
                            ? getCategoryName(source)
                            : t(`session.sources.${source}`)
                    }
                    description={
                        isCategory
                            ? t('session.sources.events', {
                                  count: eventCount,
                                  level,
                              })
                            : `${level} dBA`
                    }
                    leading={
                        <IconBadge
                            icon={
                                isCategory
                                    ? getCategoryIcon(source)
                                    : SPECIAL_SOURCE_ICONS[source]
                            }
                            color={color}
                        />
                    }
                    trailing={
                        <View style={styles.share}>
                            <AppText variant="rowTitle" style={styles.percent}>
                                {sharePercent < 0.5
                                    ? `<${formatPercent(0.01)}`
                                    : formatPercent(sharePercent / 100)}
                            </AppText>
                            <FractionBar
                                fraction={sharePercent / 100}
                                color={color}
                            />
                        </View>
                    }
                />
            </View>
        )
    }

    return (
        <RowCard>
            {noiseSources.slice(0, rowCount).map(renderRow)}
            {noiseSources.length > rowCount && (
                <TextButton
                    label={t('session.sources.showAll', {
                        total: noiseSources.length,
                    })}
                    onPress={() => setRowCount(Infinity)}
                />
            )}
        </RowCard>
    )
}

const styles = StyleSheet.create({
    share: { minWidth: 56, gap: spacing.xs },
    percent: { textAlign: 'right', ...TABULAR_FIGURES },
})

export default NoiseSourceList
