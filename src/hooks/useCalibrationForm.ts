import { convertDbToPower, convertPowerToDb } from '@tonefall/dsp/decibels'
import { CALIBRATION_RANGE_DB } from '@tonefall/models/settings'
import { setCalibrationOffset } from '@tonefall/store/reducers/settings'
import { BUILT_IN_MICROPHONE_ID } from '@tonefall/types/audio-input'
import { mean } from 'd3-array'
import { useRef } from 'react'
import { type UseControllerProps, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { useAnalyzerReading } from './useAnalyzerReading'
import { useAppDispatch } from './useAppDispatch'
import { useCalibration } from './useCalibration'
import { useCaptureRequest } from './useCaptureRequest'
import { useFormatters } from './useFormatters'
import { useRuntime } from './useRuntime'

/** The reference is compared with the Leq of the last two seconds, which is steadier than the Fast level. */
const AVERAGED_SAMPLE_COUNT = 4

interface CalibrationValues {
    offsetDb: number
    referenceText: string
}

interface CalibrationForm {
    referenceField: UseControllerProps<CalibrationValues>
    isBuiltInMicrophone: boolean
    isCalibrated: boolean
    offsetDb: number
    /** What the meter would read with `offsetDb`. */
    calibratedLevelDbA: number | null
    setOffsetDb: (offsetDb: number) => void
    applyOffset: () => void
    removeOffset: () => void
}

/** The current level without any calibration offset. */
function useUncalibratedLevel(storedOffsetDb: number): number | null {
    const { analyzerEngine } = useRuntime()
    useCaptureRequest(true)
    useAnalyzerReading('splSample', sample => sample, true)
    const samples = analyzerEngine
        .getRecentSplSamples()
        .slice(-AVERAGED_SAMPLE_COUNT)
    const meanPower = mean(samples, ({ dbA }) => convertDbToPower(dbA))
    return meanPower === undefined
        ? null
        : convertPowerToDb(meanPower) - storedOffsetDb
}

export function useCalibrationForm(onDone: () => void): CalibrationForm {
    const { t } = useTranslation()
    const { formatNumber, parseNumber } = useFormatters()
    const dispatch = useAppDispatch()
    const { microphoneId, offsetDb: storedOffsetDb } = useCalibration()
    const levelDbA = useUncalibratedLevel(storedOffsetDb ?? 0)
    const { control, setValue, clearErrors, handleSubmit } =
        useForm<CalibrationValues>({
            defaultValues: { offsetDb: storedOffsetDb ?? 0, referenceText: '' },
        })
    const offsetDb = useWatch({ control, name: 'offsetDb' })
    // The level when the reference was typed; the sound may have changed by the time of Apply.
    const comparedLevelDbA = useRef<number | null>(null)

    /** Returns the offset that `referenceText` implies, or an error message. */
    const matchReference = (referenceText: string): number | string => {
        if (comparedLevelDbA.current === null) {
            return t('analyzer.calibration.noSignal')
        }
        const { min, max } = CALIBRATION_RANGE_DB
        const impliedOffsetDb = Number(
            (parseNumber(referenceText) - comparedLevelDbA.current).toFixed(1),
        )
        return impliedOffsetDb >= min && impliedOffsetDb <= max
            ? impliedOffsetDb
            : t('common.outOfRange', {
                  min: formatNumber(comparedLevelDbA.current + min, 1),
                  max: formatNumber(comparedLevelDbA.current + max, 1),
                  unit: 'dBA',
              })
    }

    const saveOffset = (newOffsetDb: number | null): void => {
        dispatch(setCalibrationOffset({ microphoneId, offsetDb: newOffsetDb }))
        onDone()
    }

    return {
        referenceField: {
            control,
            name: 'referenceText',
            rules: {
                onChange: ({ target }) => {
                    comparedLevelDbA.current = levelDbA
                    const match = matchReference(target.value)
                    if (typeof match === 'number') {
                        setValue('offsetDb', match)
                    }
                },
                validate: (_value, { referenceText }) => {
                    const match = matchReference(referenceText)
                    return (
                        referenceText === '' ||
                        typeof match === 'number' ||
                        match
                    )
                },
            },
        },
        isBuiltInMicrophone: microphoneId === BUILT_IN_MICROPHONE_ID,
        isCalibrated: storedOffsetDb !== null,
        offsetDb,
        calibratedLevelDbA: levelDbA === null ? null : levelDbA + offsetDb,
        setOffsetDb: newOffsetDb => {
            setValue('offsetDb', newOffsetDb)
            setValue('referenceText', '')
            clearErrors()
        },
        applyOffset: handleSubmit(values => saveOffset(values.offsetDb)),
        removeOffset: () => saveOffset(null),
    }
}
