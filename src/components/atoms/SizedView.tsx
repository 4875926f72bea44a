import type { PlotSize } from '@tonefall/types/plots'
import React, { type ReactNode, useState } from 'react'
import {
    type LayoutChangeEvent,
    StyleSheet,
    View,
    type ViewProps,
} from 'react-native'

interface SizedViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
    children: (size: PlotSize) => ReactNode
}

/** Renders `children` with its own size once that is measured. The children never affect the size. */
const SizedView: React.FC<SizedViewProps> = ({ children, ...viewProps }) => {
    const [size, setSize] = useState<PlotSize | null>(null)

    const updateSize = ({
        nativeEvent: { layout },
    }: LayoutChangeEvent): void => {
        // A hidden screen reports an empty layout.
        if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height })
        }
    }

    return (
        <View {...viewProps} onLayout={updateSize}>
            {size && (
                <View style={StyleSheet.absoluteFill}>{children(size)}</View>
            )}
        </View>
    )
}

export default SizedView
