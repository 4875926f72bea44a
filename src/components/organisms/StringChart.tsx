import Card from '@tonefall/components/atoms/Card'
import CentsAxis, {
    CENTS_AXIS_WIDTH,
    createCentsScale,
} from '@tonefall/components/atoms/CentsAxis'
import SizedView from '@tonefall/components/atoms/SizedView'
import StringLabel from '@tonefall/components/molecules/StringLabel'
import StringMarker, {
    STRING_MARKER_SIZE,
} from '@tonefall/components/molecules/StringMarker'
import { useTheme } from '@tonefall/hooks/useTheme'
import { spacing } from '@tonefall/theme/metrics'
import type { GuitarStringReading } from '@tonefall/types/pitch'
import type { PlotSize } from '@tonefall/types/plots'
import { getTuningStatus } from '@tonefall/utils/tuning'
import React, { type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

const TOP_MARGIN = 28
/** From E2 to E4, like the gauges of real strings. */
const STRING_WIDTHS = [4, 3.4, 2.8, 2.2, 1.6, 1.2]

interface StringChartProps {
    readings: GuitarStringReading[]
}

const StringChart: React.FC<StringChartProps> = ({ readings }) => {
    const { colors } = useTheme()

    const renderPlot = ({ width, height }: PlotSize): ReactNode => {
        const area = {
            left: CENTS_AXIS_WIDTH,
            top: TOP_MARGIN,
            right: width,
            bottom: height - STRING_MARKER_SIZE / 2,
        }
        const getY = createCentsScale(area)
        const getX = (stringIndex: number): number =>
            area.left +
            ((stringIndex + 0.5) * (area.right - area.left)) / readings.length
        return (
            <>
                <Svg width={width} height={height}>
                    <CentsAxis area={area} />
                    {STRING_WIDTHS.map((strokeWidth, stringIndex) => (
                        <Line
                            key={stringIndex}
                            x1={getX(stringIndex)}
                            x2={getX(stringIndex)}
                            y1={area.top}
                            y2={area.bottom}
                            stroke={colors.track}
                            strokeWidth={strokeWidth}
                            strokeLinecap="round"
                        />
                    ))}
                </Svg>
                {readings.map(({ noteName, offsetCents }, stringIndex) => (
                    <StringMarker
                        key={noteName}
                        x={getX(stringIndex)}
                        originY={getY(0)}
                        y={getY(offsetCents ?? 0)}
                        status={
                            offsetCents === null
                                ? null
                                : getTuningStatus(offsetCents)
                        }
                    />
                ))}
            </>
        )
    }

    return (
        <Card style={styles.card}>
            <SizedView aria-hidden style={styles.plot}>
                {renderPlot}
            </SizedView>
            <View style={styles.labels}>
                {readings.map(reading => (
                    <StringLabel key={reading.noteName} {...reading} />
                ))}
            </View>
        </Card>
    )
}

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        paddingLeft: 0,
        paddingRight: spacing.md,
        paddingVertical: spacing.sm,
    },
    plot: { flexGrow: 1, minHeight: 156 },
    labels: { flexDirection: 'row', paddingLeft: CENTS_AXIS_WIDTH },
})

export default StringChart
