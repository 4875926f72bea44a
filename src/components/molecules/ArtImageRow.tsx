import ArtGridImage from '@tonefall/components/atoms/ArtGridImage'
import Icon from '@tonefall/components/atoms/Icon'
import IconAction from '@tonefall/components/atoms/IconAction'
import Touchable from '@tonefall/components/atoms/Touchable'
import {
    applyArtEffects,
    getDefaultEffects,
} from '@tonefall/dsp/art-conversion'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { ArtImage } from '@tonefall/models/art-image'
import { decodeArtImageGrid } from '@tonefall/services/data/art-import'
import { radii, spacing } from '@tonefall/theme/metrics'
import { getArtDurationSec } from '@tonefall/utils/art-grid'
import React, { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import ListRow from './ListRow'

interface ArtImageRowProps {
    image: ArtImage
    name: string
    isSelected: boolean
    onSelect: () => void
    onDelete: () => void
}

const ArtImageRow: React.FC<ArtImageRowProps> = ({
    image,
    name,
    isSelected,
    onSelect,
    onDelete,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatDay, formatDuration } = useFormatters()
    const thumbnailGrid = useMemo(() => {
        const grid = decodeArtImageGrid(image)
        return applyArtEffects(grid, getDefaultEffects(grid))
    }, [image])
    const duration = formatDuration(getArtDurationSec(image.gridWidth))
    const description = `${duration} · ${formatDay(image.createdAt)}`

    return (
        <View style={styles.row}>
            <Touchable
                role="radio"
                aria-label={name}
                accessibilityHint={description}
                aria-checked={isSelected}
                onPress={onSelect}
                style={styles.choice}
            >
                <ListRow
                    title={name}
                    description={description}
                    leading={
                        <ArtGridImage
                            grid={thumbnailGrid}
                            resizeMode="cover"
                            style={styles.thumbnail}
                        />
                    }
                    trailing={
                        isSelected && (
                            <Icon name="check-circle" color={colors.accent} />
                        )
                    }
                />
            </Touchable>
            <IconAction
                icon="trash-can-outline"
                label={t('art.deleteImage', { name })}
                color="mutedText"
                onPress={onDelete}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        marginRight: -spacing.sm,
    },
    choice: { flex: 1 },
    thumbnail: { width: 56, height: 44, borderRadius: radii.control },
})

export default ArtImageRow
