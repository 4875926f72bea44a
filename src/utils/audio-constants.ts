export const SAMPLE_RATE_HZ = 48000
/** Rate of the stream that pitch detection and recognition read. */
export const DECIMATED_SAMPLE_RATE_HZ = 16000

export const FFT_SIZE = 4096
export const HOP_SIZE = FFT_SIZE / 2
export const HOP_DURATION_SEC = HOP_SIZE / SAMPLE_RATE_HZ
export const BIN_COUNT = FFT_SIZE / 2 + 1
export const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FFT_SIZE

/** Sound pressure level of 1 Pa rms. */
export const ONE_PASCAL_LEVEL_DB = 94
export const SPL_SAMPLE_DURATION_SEC = 0.5
