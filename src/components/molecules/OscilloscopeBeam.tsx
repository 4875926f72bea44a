import LivePath, { EMPTY_PATH } from '@tonefall/components/atoms/LivePath'
import {
    type OscilloscopeOptions,
    PATH_UNITS_PER_POINT,
    useOscilloscopePaths,
} from '@tonefall/hooks/useOscilloscopePaths'
import { phosphorColors } from '@tonefall/theme/phosphor-colors'
import React from 'react'
import { StyleSheet, View } from 'react-native'
import { type SharedValue, useDerivedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'

/**
 * Back to front. Phones rasterize an `Svg` on the CPU, in the UI thread, so the
 * fading frames and the glow are drawn small and magnified, which also blurs them.
 */
const LAYERS = [
    {
        magnification: 4,
        color: phosphorColors.glow,
        strokes: [
            { frameIndex: 2, width: 2, opacity: 0.12 },
            { frameIndex: 1, width: 2, opacity: 0.26 },
            { frameIndex: 0, width: 14, opacity: 0.09 },
            { frameIndex: 0, width: 8, opacity: 0.18 },
            { frameIndex: 0, width: 3.8, opacity: 0.5 },
        ],
    },
    {
        magnification: 1,
        color: phosphorColors.beam,
        strokes: [{ frameIndex: 0, width: 1.5, opacity: 1 }],
    },
]
const IDLE_BRIGHTNESS = 0.45

interface BeamStrokeProps {
    paths: SharedValue<string[]>
    stroke: (typeof LAYERS)[number]['strokes'][number]
    color: string
    brightness: number
}

const BeamStroke: React.FC<BeamStrokeProps> = ({
    paths,
    stroke: { frameIndex, width, opacity },
    color,
    brightness,
}) => {
    const path = useDerivedValue(() => paths.get()[frameIndex] ?? EMPTY_PATH)

    return (
        <LivePath
            path={path}
            stroke={color}
            strokeWidth={PATH_UNITS_PER_POINT * width}
            strokeOpacity={brightness * opacity}
        />
    )
}

const OscilloscopeBeam: React.FC<OscilloscopeOptions> = options => {
    const { width, height, isPlaying } = options
    const paths = useOscilloscopePaths(options)

    return LAYERS.map(({ magnification, color, strokes }) => {
        // `Svg` truncates its size to whole points, which would shift one layer against the other.
        const layerWidth = Math.ceil(width / magnification)
        const layerHeight = Math.ceil(height / magnification)
        const unitsPerLayerPoint = PATH_UNITS_PER_POINT * magnification
        return (
            <View
                key={magnification}
                style={[
                    styles.layer,
                    { transform: [{ scale: magnification }] },
                ]}
            >
                <Svg
                    width={layerWidth}
                    height={layerHeight}
                    viewBox={`0 0 ${unitsPerLayerPoint * layerWidth} ${unitsPerLayerPoint * layerHeight}`}
                >
                    {strokes.map((stroke, strokeIndex) => (
                        <BeamStroke
                            key={strokeIndex}
                            paths={paths}
                            stroke={stroke}
                            color={color}
                            brightness={isPlaying ? 1 : IDLE_BRIGHTNESS}
                        />
                    ))}
                </Svg>
            </View>
        )
    })
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', transformOrigin: 'top left' },
})

export default React.memo(OscilloscopeBeam)
