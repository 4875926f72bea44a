import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import {
    type ArtSelection,
    DEFAULT_ART_SOURCE,
} from '@tonefall/hooks/useArtSelection'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import ArtImageList from './ArtImageList'
import ArtOptions from './ArtOptions'
import ArtShapeGrid from './ArtShapeGrid'

interface ArtControlsProps {
    selection: ArtSelection
    /** Hidden controls stay mounted, so that their thumbnails are encoded once. */
    isHidden: boolean
    onImport: () => void
}

const ArtControls: React.FC<ArtControlsProps> = ({
    selection: { source, effects, selectSource, toggleEffect },
    isHidden,
    onImport,
}) => {
    const { t } = useTranslation()

    return (
        <ScrollView
            style={isHidden ? styles.hidden : styles.visible}
            contentContainerStyle={styles.content}
        >
            <ArtOptions effects={effects} onToggleEffect={toggleEffect} />
            <SectionTitle title={t('art.shapesTitle')} />
            <ArtShapeGrid
                selectedShape={'shape' in source ? source.shape : null}
                onSelect={shape => selectSource({ shape })}
            />
            <SectionTitle title={t('art.imagesTitle')} />
            <ArtImageList
                selectedImageId={'image' in source ? source.image.id : null}
                onSelect={image => selectSource({ image })}
                onSelectedImageDeleted={() => selectSource(DEFAULT_ART_SOURCE)}
                onImport={onImport}
            />
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    visible: { flex: 1 },
    hidden: { display: 'none' },
    content: { gap: spacing.md, paddingBottom: spacing.sm },
})

export default ArtControls
