import ChoiceTile from '@tonefall/components/molecules/ChoiceTile'
import TileGrid from '@tonefall/components/molecules/TileGrid'
import {
    ART_SHAPES,
    type ArtShape,
    getShapePath,
    SHAPE_BOX_SIZE,
} from '@tonefall/utils/art-shapes'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

const ICON_SIZE = 24
const VIEW_BOX = `0 0 ${SHAPE_BOX_SIZE} ${SHAPE_BOX_SIZE}`

interface ArtShapeGridProps {
    selectedShape: ArtShape | null
    onSelect: (shape: ArtShape) => void
}

const ArtShapeGrid: React.FC<ArtShapeGridProps> = ({
    selectedShape,
    onSelect,
}) => {
    const { t } = useTranslation()

    return (
        <TileGrid
            label={t('art.shapesTitle')}
            tiles={ART_SHAPES.map(shape => (
                <ChoiceTile
                    key={shape}
                    label={t(`art.shapes.${shape}`)}
                    isSelected={shape === selectedShape}
                    onPress={() => onSelect(shape)}
                    renderIcon={color => (
                        <Svg
                            width={ICON_SIZE}
                            height={ICON_SIZE}
                            viewBox={VIEW_BOX}
                        >
                            <Path
                                d={getShapePath(shape)}
                                fill={color}
                                fillRule="evenodd"
                            />
                        </Svg>
                    )}
                    style={styles.tile}
                />
            ))}
        />
    )
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1 },
})

export default ArtShapeGrid
