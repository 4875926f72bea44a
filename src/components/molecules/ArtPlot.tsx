import ArtGridImage from '@tonefall/components/atoms/ArtGridImage'
import HorizontalAxis, {
    HORIZONTAL_AXIS_HEIGHT,
} from '@tonefall/components/atoms/HorizontalAxis'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { getArtBackgroundColor } from '@tonefall/components/skia/art-grid-image'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import type { PlotSize } from '@tonefall/types/plots'
import {
    ART_ROW_COUNT,
    type ArtGrid,
    getArtDurationSec,
} from '@tonefall/utils/art-grid'
import type { FrequencyRange } from '@tonefall/utils/frequency-presets'
import { scaleLinear } from 'd3-scale'
import React from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import ArtPlayhead from './ArtPlayhead'

const VERTICAL_AXIS_WIDTH = 36
const TICK_SPACING = 48
/** Ticks and labels keep this distance from the unit and from the rounded corners. */
const CORNER_MARGIN = 16
const FREQUENCY_UNIT = 'Hz'

interface ArtPlotProps {
    size: PlotSize
    grid: ArtGrid
    range: FrequencyRange
    summary: string
    hasPlayhead: boolean
}

/** The grid on its time and frequency axes, with square cells where the width allows. */
const ArtPlot: React.FC<ArtPlotProps> = ({
    size,
    grid,
    range,
    summary,
    hasPlayhead,
}) => {
    const { formatDuration, formatFrequencyTick } = useFormatters()
    const [colormap] = useSetting('colormap')
    const backgroundColor = getArtBackgroundColor(colormap)

    const height = size.height - HORIZONTAL_AXIS_HEIGHT
    const area = {
        left: VERTICAL_AXIS_WIDTH,
        top: 0,
        right: size.width,
        bottom: height,
    }
    const areaWidth = area.right - area.left
    const width = Math.min(
        areaWidth,
        (height * grid.columnCount) / ART_ROW_COUNT,
    )
    const left = area.left + (areaWidth - width) / 2

    const durationSec = getArtDurationSec(grid.columnCount)
    const getX = scaleLinear([0, durationSec], [left, left + width])
    const getY = scaleLinear([range.minHz, range.maxHz], [height, 0])
    const timeTicks = getX
        .ticks(Math.max(2, width / TICK_SPACING))
        .filter(Number.isInteger)
        .filter(timeSec => getX(timeSec) < area.right - CORNER_MARGIN)
        .map(timeSec => ({
            position: getX(timeSec),
            label: formatDuration(timeSec),
        }))
    const frequencyTicks = getY
        .ticks(Math.max(4, height / TICK_SPACING))
        .filter(frequencyHz => getY(frequencyHz) > CORNER_MARGIN)
        .map(frequencyHz => ({
            position: getY(frequencyHz),
            label: formatFrequencyTick(frequencyHz),
        }))

    return (
        <>
            <View accessible role="img" aria-label={summary}>
                <Svg width={size.width} height={size.height}>
                    <Rect
                        x={area.left}
                        width={areaWidth}
                        height={height}
                        fill={backgroundColor}
                    />
                    <VerticalAxis
                        area={area}
                        ticks={frequencyTicks}
                        unit={FREQUENCY_UNIT}
                        hasGrid={false}
                    />
                    <HorizontalAxis
                        area={area}
                        ticks={timeTicks}
                        width={size.width}
                    />
                </Svg>
            </View>
            <View style={[styles.picture, { left, width, height }]}>
                <ArtGridImage
                    grid={grid}
                    resizeMode="stretch"
                    style={{ width, height }}
                />
                {hasPlayhead && (
                    <ArtPlayhead
                        backgroundColor={backgroundColor}
                        durationSec={durationSec}
                        width={width}
                    />
                )}
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    picture: { position: 'absolute', top: 0 },
})

export default ArtPlot
