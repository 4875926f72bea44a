import Icon from '@tonefall/components/atoms/Icon'
import type { SessionMark } from '@tonefall/services/data/session-report'
import { getCategoryIcon } from '@tonefall/utils/category-icons'
import React from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

export const LANE_HEIGHT = 16

const MARK_THICKNESS = 6

export interface MarkLane {
    /** Null for the lane that holds all remaining categories. */
    categoryId: number | null
    color: string
    marks: SessionMark[]
}

interface SessionMarkLanesProps {
    lanes: MarkLane[]
    top: number
    width: number
    getX: (timeMs: number) => number
}

/** One row of detection marks per lane, each with its category's icon in the axis margin. */
const SessionMarkLanes: React.FC<SessionMarkLanesProps> = ({
    lanes,
    top,
    width,
    getX,
}) => (
    <View style={[styles.lanes, { top }]}>
        {lanes.map(({ categoryId, color, marks }) => (
            <View key={categoryId}>
                <Svg width={width} height={LANE_HEIGHT}>
                    <Path
                        d={marks
                            .map(
                                ({ startMs, endMs }) =>
                                    `M${getX(startMs)} ${LANE_HEIGHT / 2}H${getX(endMs)}`,
                            )
                            .join('')}
                        stroke={color}
                        strokeWidth={MARK_THICKNESS}
                        strokeLinecap="round"
                    />
                </Svg>
                <View style={styles.icon}>
                    <Icon
                        name={
                            categoryId === null
                                ? 'dots-horizontal'
                                : getCategoryIcon(categoryId)
                        }
                        size={14}
                        color={color}
                    />
                </View>
            </View>
        ))}
    </View>
)

const styles = StyleSheet.create({
    lanes: { position: 'absolute' },
    icon: {
        position: 'absolute',
        left: 18,
        height: LANE_HEIGHT,
        justifyContent: 'center',
    },
})

export default SessionMarkLanes
