import type { FileInfo } from '@tonefall/types/file-store'
import { BIN_COUNT } from '@tonefall/utils/audio-constants'

const STEP_DB = 0.5
const MAX_STEP_COUNT = 255
const HEADER_SIZE_BYTES = 2
/** The level stored for digital silence: -200 dB. */
const MIN_POWER = 1e-20
const FILE_NAME_PATTERN = /^spectrum-v1_(\d+)_\d+_(.+)\.bin$/

export const FRAME_SIZE_BYTES = HEADER_SIZE_BYTES + BIN_COUNT

/** Power ratio to the frame's strongest bin, by byte value. */
const POWER_RATIOS = Float64Array.from(
    { length: MAX_STEP_COUNT + 1 },
    (_, stepCount) => convertStepsToPower(-stepCount),
)

/** The frames of consecutive seconds of one session. */
export interface SpectrumFile {
    fileName: string
    sessionId: string
    /** Unix time of the first frame. */
    startSec: number
    frameCount: number
}

function convertStepsToPower(stepCount: number): number {
    return 10 ** ((stepCount * STEP_DB) / 10)
}

function convertPowerToSteps(power: number): number {
    const finitePower =
        power > MIN_POWER && power < Infinity ? power : MIN_POWER
    return Math.round((10 * Math.log10(finitePower)) / STEP_DB)
}

/**
 * A frame is the level of its strongest bin (little-endian int16, in 0.5 dB
 * steps), then one byte per bin: the steps below that level. A byte spans only
 * 127.5 dB, so a fixed range could not hold both a quiet room and a loud tone.
 */
export function encodeFrame(binPowers: Float64Array): Uint8Array {
    const binSteps = new Int16Array(BIN_COUNT)
    let maxSteps = -Infinity
    for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
        binSteps[binIndex] = convertPowerToSteps(binPowers[binIndex])
        maxSteps = Math.max(maxSteps, binSteps[binIndex])
    }
    const bytes = new Uint8Array(FRAME_SIZE_BYTES)
    new DataView(bytes.buffer).setInt16(0, maxSteps, true)
    for (let binIndex = 0; binIndex < BIN_COUNT; binIndex++) {
        bytes[HEADER_SIZE_BYTES + binIndex] = Math.min(
            maxSteps - binSteps[binIndex],
            MAX_STEP_COUNT,
        )
    }
    return bytes
}

/** Adds the powers of one frame, from `firstBinIndex` on, to `powerSums`. */
export function addFramePowers(
    fileBytes: Uint8Array,
    frameIndex: number,
    firstBinIndex: number,
    powerSums: Float64Array,
): void {
    const frameOffset = frameIndex * FRAME_SIZE_BYTES
    const header = new DataView(fileBytes.buffer, fileBytes.byteOffset)
    const maxPower = convertStepsToPower(header.getInt16(frameOffset, true))
    const binOffset = frameOffset + HEADER_SIZE_BYTES + firstBinIndex
    const binCount = powerSums.length
    for (let index = 0; index < binCount; index++) {
        powerSums[index] +=
            maxPower * POWER_RATIOS[fileBytes[binOffset + index]]
    }
}

/** `sequenceNumber` keeps names unique when the clock is set back. */
export function formatFileName(
    sessionId: string,
    startSec: number,
    sequenceNumber: number,
): string {
    return `spectrum-v1_${startSec}_${sequenceNumber}_${sessionId}.bin`
}

/** Null for any other file. An incomplete last frame is not counted. */
export function parseFileInfo(file: FileInfo): SpectrumFile | null {
    const match = FILE_NAME_PATTERN.exec(file.fileName)
    return (
        match && {
            fileName: file.fileName,
            sessionId: match[2],
            startSec: Number(match[1]),
            frameCount: Math.floor(file.sizeBytes / FRAME_SIZE_BYTES),
        }
    )
}
