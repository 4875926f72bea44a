import HorizontalAxis from '@tonefall/components/atoms/HorizontalAxis'
import VerticalAxis from '@tonefall/components/atoms/VerticalAxis'
import { usePlotTicks } from '@tonefall/hooks/usePlotTicks'
import { useTheme } from '@tonefall/hooks/useTheme'
import type { WaterfallViewport } from '@tonefall/hooks/useWaterfallPicture'
import type { PlotSize } from '@tonefall/types/plots'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import type { PlotArea } from '@tonefall/utils/axis-ticks'
import { ticks } from 'd3-array'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'

const TIME_TICK_SPACING = 72

interface WaterfallAxesProps {
    size: PlotSize
    area: PlotArea
    viewport: WaterfallViewport
    /** Top of the time axis. */
    timeAxisY: number
}

const WaterfallAxes: React.FC<WaterfallAxesProps> = ({
    size,
    area,
    viewport,
    timeAxisY,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { createFrequencyTicks, formatAgeTick } = usePlotTicks()
    const { width } = viewport.size
    const durationSec = viewport.visibleFrameCount * HOP_DURATION_SEC
    const rewindSec = viewport.rewindFrameCount * HOP_DURATION_SEC
    const frequencyTicks = createFrequencyTicks(
        viewport.axis,
        area.bottom,
        area.top,
    )
    const timeTicks = ticks(
        rewindSec,
        rewindSec + durationSec,
        width / TIME_TICK_SPACING,
    ).map(ageSec => ({
        position: area.right - (width * (ageSec - rewindSec)) / durationSec,
        label: formatAgeTick(ageSec),
    }))
    const gridLines = frequencyTicks
        .filter(({ label }) => label !== '')
        .map(({ position }) => `M${area.left} ${position}H${size.width}`)

    return (
        <Svg {...size} style={StyleSheet.absoluteFill}>
            <Path
                d={gridLines.join('')}
                stroke={colors.text}
                strokeOpacity={0.09}
            />
            <VerticalAxis
                area={area}
                ticks={frequencyTicks}
                unit={t('plots.units.hertz')}
                hasGrid={false}
            />
            <HorizontalAxis
                area={{ ...area, bottom: timeAxisY }}
                ticks={timeTicks}
                width={size.width}
            />
        </Svg>
    )
}

export default WaterfallAxes
