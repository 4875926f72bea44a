import AppText from '@tonefall/components/atoms/AppText'
import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import ArtImageRow from '@tonefall/components/molecules/ArtImageRow'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useAppDispatch } from '@tonefall/hooks/useAppDispatch'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { ArtImage } from '@tonefall/models/art-image'
import {
    removeArtImage,
    selectArtImages,
} from '@tonefall/store/reducers/art-images'
import { radii, spacing } from '@tonefall/theme/metrics'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

interface ArtImageListProps {
    selectedImageId: string | null
    onSelect: (image: ArtImage) => void
    onSelectedImageDeleted: () => void
    onImport: () => void
}

const ArtImageList: React.FC<ArtImageListProps> = ({
    selectedImageId,
    onSelect,
    onSelectedImageDeleted,
    onImport,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const dispatch = useAppDispatch()
    const images = useAppSelector(selectArtImages)
    const [deletion, setDeletion] = useState({
        id: '',
        name: '',
        isPending: false,
    })

    const closeDialog = (): void =>
        setDeletion({ ...deletion, isPending: false })

    const deleteImage = (): void => {
        closeDialog()
        dispatch(removeArtImage(deletion.id))
        if (deletion.id === selectedImageId) {
            onSelectedImageDeleted()
        }
    }

    return (
        <>
            {images.length === 0 ? (
                <Touchable
                    aria-label={t('art.imagesEmpty')}
                    onPress={onImport}
                    style={[
                        styles.emptyState,
                        { borderColor: colors.mutedText },
                    ]}
                >
                    <Icon name="image-outline" color={colors.mutedText} />
                    <AppText color="mutedText" style={styles.emptyText}>
                        {t('art.imagesEmpty')}
                    </AppText>
                </Touchable>
            ) : (
                <RowCard>
                    {images.map(image => {
                        const name = image.name || t('art.untitledImage')
                        return (
                            <ArtImageRow
                                key={image.id}
                                image={image}
                                name={name}
                                isSelected={image.id === selectedImageId}
                                onSelect={() => onSelect(image)}
                                onDelete={() =>
                                    setDeletion({
                                        id: image.id,
                                        name,
                                        isPending: true,
                                    })
                                }
                            />
                        )
                    })}
                </RowCard>
            )}
            <ConfirmationDialog
                isDestructive
                isVisible={deletion.isPending}
                title={t('art.deleteTitle')}
                message={t('art.deleteMessage', { name: deletion.name })}
                confirmLabel={t('common.delete')}
                onConfirm={deleteImage}
                onCancel={closeDialog}
            />
        </>
    )
}

const styles = StyleSheet.create({
    emptyState: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderRadius: radii.tile,
    },
    emptyText: { flex: 1 },
})

export default ArtImageList
