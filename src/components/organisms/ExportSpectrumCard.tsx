import AppText from '@tonefall/components/atoms/AppText'
import ChipGroup from '@tonefall/components/molecules/ChipGroup'
import RowCard from '@tonefall/components/molecules/RowCard'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import {
    AVERAGING_INTERVALS_SEC,
    type ExportForm,
} from '@tonefall/models/export-form'
import { spacing } from '@tonefall/theme/metrics'
import {
    FREQUENCY_PRESETS,
    PRESET_RANGES,
} from '@tonefall/utils/frequency-presets'
import React, { useEffect, useState } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

interface ExportSpectrumCardProps {
    control: Control<ExportForm>
}

/** Unix time of the oldest stored spectrum frame; null while it is unknown or there is none. */
function useOldestFrameTimeMs(): number | null {
    const { storage } = useRuntime()
    const [timeMs, setTimeMs] = useState<number | null>(null)

    useEffect(() => {
        storage.spectrumFrames.listFiles().then(
            ([oldestFile]) =>
                setTimeMs(oldestFile ? oldestFile.startSec * 1000 : null),
            () => setTimeMs(null),
        )
    }, [storage])

    return timeMs
}

const ExportSpectrumCard: React.FC<ExportSpectrumCardProps> = ({ control }) => {
    const { t } = useTranslation()
    const { formatDate, formatDuration, formatFrequencyRange, formatTime } =
        useFormatters()
    const preset = useController({ control, name: 'preset' }).field
    const intervalSec = useController({ control, name: 'intervalSec' }).field
    const oldestFrameTimeMs = useOldestFrameTimeMs()

    return (
        <>
            <RowCard>
                <View style={styles.field}>
                    <View style={styles.heading}>
                        <AppText variant="rowTitle">
                            {t('export.spectrum.range')}
                        </AppText>
                        <AppText color="mutedText">
                            {formatFrequencyRange(PRESET_RANGES[preset.value])}
                        </AppText>
                    </View>
                    <ChipGroup
                        options={FREQUENCY_PRESETS.map(value => ({
                            value,
                            label: t(`common.presets.${value}`),
                        }))}
                        selectedValue={preset.value}
                        onSelect={preset.onChange}
                    />
                </View>
                <View style={[styles.heading, styles.intervals]}>
                    <AppText variant="rowTitle">
                        {t('export.spectrum.interval')}
                    </AppText>
                    <ChipGroup
                        options={AVERAGING_INTERVALS_SEC.map(value => ({
                            value,
                            label: formatDuration(value),
                        }))}
                        selectedValue={intervalSec.value}
                        onSelect={intervalSec.onChange}
                    />
                </View>
            </RowCard>
            {oldestFrameTimeMs !== null && (
                <AppText variant="caption" color="mutedText">
                    {t('export.spectrum.oldestFrame', {
                        date: formatDate(oldestFrameTimeMs),
                        time: formatTime(oldestFrameTimeMs),
                    })}
                </AppText>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    field: {
        gap: spacing.xs,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
    },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    intervals: { paddingVertical: spacing.sm },
})

export default ExportSpectrumCard
