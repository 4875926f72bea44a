import AppText from '@tonefall/components/atoms/AppText'
import { useChromeFontScale } from '@tonefall/hooks/useChromeFontScale'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import { useTheme } from '@tonefall/hooks/useTheme'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { radii, spacing } from '@tonefall/theme/metrics'
import type {
    PlotCursorState,
    PlotPoint,
    PlotSize,
} from '@tonefall/types/plots'
import {
    ADJUSTMENT_ACTIONS,
    getAdjustmentDirection,
} from '@tonefall/utils/adjustment-actions'
import { clamp } from '@tonefall/utils/clamp'
import { getFrequencyFractionDigits } from '@tonefall/utils/frequency-axis'
import { findNearestNote, formatNoteName } from '@tonefall/utils/notes'
import { TOP_OVERLAY_HEIGHT } from '@tonefall/utils/plot-area'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

/** At a font scale of 1. */
const READOUT_WIDTH = 188
const READOUT_HEIGHT = 52
/** Keeps the readout out from under the finger. */
const FINGER_CLEARANCE = 36
const RING_SIZE = 14
/** Far below the noise of any microphone. */
const DIGITAL_SILENCE_LEVEL_DB = -100

interface PlotCursorProps {
    position: PlotPoint
    /** Keeps the readout still while the crosshair follows a live trace. */
    isReadoutAtTop?: boolean
    size: PlotSize
    frequencyHz: number
    /** Null where there is no frame. */
    levelDb: number | null
    timeText?: string
    onStepFrequency: PlotCursorState['stepFrequency']
}

function getPositionNearFinger(
    { x, y }: PlotPoint,
    { height }: PlotSize,
    readoutSize: PlotSize,
): PlotPoint {
    const yAbove = y - FINGER_CLEARANCE - readoutSize.height
    const yBelow = clamp(
        y + FINGER_CLEARANCE,
        TOP_OVERLAY_HEIGHT,
        height - readoutSize.height,
    )
    return {
        x: x - readoutSize.width / 2,
        y: yAbove >= TOP_OVERLAY_HEIGHT ? yAbove : yBelow,
    }
}

function getPositionAtTop(
    { x }: PlotPoint,
    { width }: PlotSize,
    readoutSize: PlotSize,
): PlotPoint {
    return {
        x: x < width / 2 ? x + RING_SIZE : x - RING_SIZE - readoutSize.width,
        y: TOP_OVERLAY_HEIGHT,
    }
}

/** A crosshair with the frequency, note and level at its center. */
const PlotCursor: React.FC<PlotCursorProps> = ({
    position: { x, y },
    isReadoutAtTop,
    size,
    frequencyHz,
    levelDb,
    timeText,
    onStepFrequency,
}) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { formatNumber, formatSignedNumber } = useFormatters()
    const [a4Hz] = useSetting('a4Hz')
    const { noteName, offsetCents } = findNearestNote(frequencyHz, a4Hz)
    const isMeasured = levelDb !== null && levelDb > DIGITAL_SILENCE_LEVEL_DB
    const frequencyText = t('plots.frequency', {
        frequency: formatNumber(
            frequencyHz,
            getFrequencyFractionDigits(frequencyHz),
        ),
    })
    const levelText = t('plots.level', {
        level: formatNumber(isMeasured ? levelDb : null, 1),
    })
    const noteText = t('plots.note', {
        note: formatNoteName(noteName),
        cents: formatSignedNumber(offsetCents),
    })

    const fontScale = useChromeFontScale()
    const readoutSize = {
        width: fontScale * READOUT_WIDTH,
        height: fontScale * READOUT_HEIGHT,
    }
    const getReadoutPosition = isReadoutAtTop
        ? getPositionAtTop
        : getPositionNearFinger
    const { x: readoutX, y: top } = getReadoutPosition(
        { x, y },
        size,
        readoutSize,
    )
    const left = clamp(
        readoutX,
        spacing.xs,
        size.width - readoutSize.width - spacing.xs,
    )

    return (
        <>
            <View
                style={[
                    styles.verticalLine,
                    { left: x, backgroundColor: colors.text },
                ]}
            />
            <View
                style={[
                    styles.horizontalLine,
                    { top: y, backgroundColor: colors.text },
                ]}
            />
            <View
                style={[
                    styles.ring,
                    { left: x, top: y, borderColor: colors.text },
                ]}
            />
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={t('plots.cursor.label')}
                aria-valuetext={[frequencyText, levelText, noteText, timeText]
                    .filter(Boolean)
                    .join(', ')}
                accessibilityActions={ADJUSTMENT_ACTIONS}
                onAccessibilityAction={event =>
                    onStepFrequency(getAdjustmentDirection(event))
                }
                style={[
                    styles.readout,
                    { left, top, ...readoutSize },
                    {
                        backgroundColor: colors.surface,
                        borderColor: colors.track,
                    },
                ]}
            >
                <View style={styles.row}>
                    <AppText
                        variant="control"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {frequencyText}
                    </AppText>
                    <AppText
                        variant="control"
                        color="accent"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {levelText}
                    </AppText>
                </View>
                <View style={styles.row}>
                    <AppText
                        variant="control"
                        color="secondaryAccent"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {noteText}
                    </AppText>
                    <AppText
                        variant="control"
                        color="mutedText"
                        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                    >
                        {timeText}
                    </AppText>
                </View>
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    verticalLine: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 1,
        marginLeft: -0.5,
        opacity: 0.6,
    },
    horizontalLine: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: 1,
        marginTop: -0.5,
        opacity: 0.6,
    },
    ring: {
        position: 'absolute',
        width: RING_SIZE,
        height: RING_SIZE,
        marginLeft: -RING_SIZE / 2,
        marginTop: -RING_SIZE / 2,
        borderRadius: RING_SIZE / 2,
        borderWidth: 2,
    },
    readout: {
        position: 'absolute',
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.tile,
        borderWidth: 1,
    },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
})

export default PlotCursor
