import AppText from '@tonefall/components/atoms/AppText'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import type { PlotArea } from '@tonefall/utils/axis-ticks'
import { getBandCenterX } from '@tonefall/utils/band-bars'
import React from 'react'
import { StyleSheet } from 'react-native'

const LABEL_SIZE = { width: 28, height: 18 }
/** The bottom of the level axis. */
const MIN_SHOWN_LEVEL_DB = 0
/** Narrower bars have their value written along them. */
const MIN_UPRIGHT_LABEL_SPACING = 20

interface BandValuesProps {
    area: PlotArea
    levelsDb: number[]
}

/** The level of each band, at the bottom of its bar. */
const BandValues: React.FC<BandValuesProps> = ({ area, levelsDb }) => {
    const { formatNumber } = useFormatters()
    const isUpright =
        (area.right - area.left) / levelsDb.length >= MIN_UPRIGHT_LABEL_SPACING

    return levelsDb.map((levelDb, bandIndex) => (
        <AppText
            key={bandIndex}
            aria-hidden
            variant="control"
            allowFontScaling={false}
            style={[
                styles.value,
                !isUpright && styles.rotated,
                {
                    left: getBandCenterX(area, bandIndex, levelsDb.length),
                    top: area.bottom - LABEL_SIZE.height - 3,
                },
            ]}
        >
            {levelDb >= MIN_SHOWN_LEVEL_DB && formatNumber(levelDb)}
        </AppText>
    ))
}

const styles = StyleSheet.create({
    value: {
        ...LABEL_SIZE,
        position: 'absolute',
        marginLeft: -LABEL_SIZE.width / 2,
        textAlign: 'center',
        fontSize: 12,
    },
    rotated: { fontSize: 9, transform: [{ rotate: '-90deg' }] },
})

export default BandValues
