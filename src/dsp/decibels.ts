import { ONE_PASCAL_LEVEL_DB } from '@tonefall/utils/audio-constants'

/** -200 dB: the floor that keeps the level of digital silence finite. */
const MIN_POWER = 1e-20

/** 10·log10(`power`), at least -200 dB. */
export function convertPowerToDb(power: number): number {
    return 10 * Math.log10(power > MIN_POWER ? power : MIN_POWER)
}

export function convertDbToPower(levelDb: number): number {
    return 10 ** (levelDb / 10)
}

/** The amplitude factor of `gainDb`. */
export function convertDbToGain(gainDb: number): number {
    return 10 ** (gainDb / 20)
}

/** The factor from a mean square in Pa² to the power of its calibrated level. */
export function getCalibrationScale(calibrationOffsetDb: number): number {
    return convertDbToPower(ONE_PASCAL_LEVEL_DB + calibrationOffsetDb)
}
