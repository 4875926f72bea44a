import Card from '@tonefall/components/atoms/Card'
import Icon from '@tonefall/components/atoms/Icon'
import NoteSymbol from '@tonefall/components/atoms/NoteSymbol'
import SizedView from '@tonefall/components/atoms/SizedView'
import TunerNeedle from '@tonefall/components/atoms/TunerNeedle'
import TunerScale, {
    MAX_SCALE_ANGLE_RAD,
} from '@tonefall/components/atoms/TunerScale'
import TuningStatusLine from '@tonefall/components/molecules/TuningStatusLine'
import type { Tuning } from '@tonefall/engine/tuning-monitor'
import { useTheme } from '@tonefall/hooks/useTheme'
import { useTuningSummary } from '@tonefall/hooks/useTuningSummary'
import { TUNING_APPEARANCES } from '@tonefall/theme/tuning-appearance'
import type { PlotSize } from '@tonefall/types/plots'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { SharedValue } from 'react-native-reanimated'

/** Space around the scale for its labels. */
const SCALE_MARGIN = 34
/** Sizes as shares of the scale's radius. */
const NOTE_SIZE_SHARE = 0.54
const ACCIDENTAL_SIZE_SHARE = 0.15

interface TunerDialProps {
    tuning: Tuning | null
    needleOffsetCents: SharedValue<number>
}

const TunerDial: React.FC<TunerDialProps> = ({ tuning, needleOffsetCents }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const getSummary = useTuningSummary()
    const color = tuning
        ? colors[TUNING_APPEARANCES[tuning.status].color]
        : colors.track

    // The dial spans from the top of the arc down to its centre, where the note ends.
    const renderDial = ({ width, height }: PlotSize): ReactNode => {
        const radius = Math.min(
            (width / 2 - SCALE_MARGIN) / Math.sin(MAX_SCALE_ANGLE_RAD),
            height - SCALE_MARGIN,
        )
        const pivotY = (height + SCALE_MARGIN + radius) / 2
        const renderAccidental = (status: 'flat' | 'sharp'): ReactNode => (
            <Icon
                name={`music-accidental-${status}`}
                size={ACCIDENTAL_SIZE_SHARE * radius}
                color={tuning?.status === status ? color : colors.track}
            />
        )
        return (
            <>
                <TunerScale
                    width={width}
                    height={height}
                    pivotY={pivotY}
                    radius={radius}
                    isInTune={tuning?.status === 'inTune'}
                />
                <TunerNeedle
                    offsetCents={needleOffsetCents}
                    pivotY={pivotY}
                    radius={radius}
                    color={color}
                />
                <View
                    style={[
                        styles.noteRow,
                        { bottom: height - pivotY, width: 1.45 * radius },
                    ]}
                >
                    {renderAccidental('flat')}
                    <NoteSymbol
                        note={tuning?.note}
                        size={NOTE_SIZE_SHARE * radius}
                        color={tuning ? color : colors.mutedText}
                    />
                    {renderAccidental('sharp')}
                </View>
            </>
        )
    }

    return (
        <Card style={styles.card}>
            <SizedView
                accessible
                role="img"
                aria-label={
                    tuning
                        ? getSummary(
                              tuning.note.noteName,
                              tuning.note.offsetCents,
                              tuning.status,
                          )
                        : t('tuner.noNote')
                }
                style={styles.dial}
            >
                {renderDial}
            </SizedView>
            <TuningStatusLine status={tuning?.status} />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { flexGrow: 3, paddingHorizontal: 0, paddingTop: 0 },
    dial: { flexGrow: 1, height: 172 },
    noteRow: {
        position: 'absolute',
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
})

export default TunerDial
