import { createArtGridUri } from '@tonefall/components/skia/art-grid-image'
import { useSetting } from '@tonefall/hooks/useSetting'
import type { ArtGrid } from '@tonefall/utils/art-grid'
import React, { useMemo } from 'react'
import { Image, type ImageProps } from 'react-native'

interface ArtGridImageProps extends Pick<ImageProps, 'resizeMode' | 'style'> {
    grid: ArtGrid
}

/** Draws `grid` in the selected colormap. */
const ArtGridImage: React.FC<ArtGridImageProps> = ({ grid, ...imageProps }) => {
    const [colormap] = useSetting('colormap')
    const source = useMemo(
        () => ({ uri: createArtGridUri(grid, colormap) }),
        [grid, colormap],
    )

    return (
        <Image {...imageProps} aria-hidden source={source} fadeDuration={0} />
    )
}

export default ArtGridImage
