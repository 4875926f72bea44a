import type { SplSample, StoredSession } from '@tonefall/models/session'
import { BUILT_IN_MICROPHONE_ID } from '@tonefall/types/audio-input'
import { SPL_SAMPLE_DURATION_SEC } from '@tonefall/utils/audio-constants'
import dayjs from 'dayjs'
import { Factory } from 'fishery'

const FIRST_START_TIME = dayjs().subtract(7, 'day').startOf('hour')

/** Each session starts an hour after the previous one and lasts 30 s. */
export const sessionFactory = Factory.define<StoredSession>(
    ({ sequence, params }) => {
        const startedAt =
            params.startedAt ??
            FIRST_START_TIME.add(sequence, 'hour').toISOString()
        const durationSec = params.durationSec ?? 30
        return {
            id: `session-${sequence}`,
            startedAt,
            endedAt: dayjs(startedAt).add(durationSec, 'second').toISOString(),
            preset: 'full',
            microphoneId: BUILT_IN_MICROPHONE_ID,
            calibrationOffsetDb: null,
            durationSec,
            leqDbA: 55,
            minDbA: 40,
            maxDbA: 70,
            hasOverload: false,
            noiseSources: [],
            name: '',
            note: '',
        }
    },
)

/** One sample per half second of `session.durationSec`. */
export function buildSplSamples(
    session: StoredSession,
    getLevelDbA: (sampleIndex: number) => number = () => session.leqDbA,
): SplSample[] {
    const startMs = Date.parse(session.startedAt)
    const length = session.durationSec / SPL_SAMPLE_DURATION_SEC
    return Array.from({ length }, (_, sampleIndex) => ({
        sessionId: session.id,
        t: new Date(
            startMs + sampleIndex * SPL_SAMPLE_DURATION_SEC * 1000,
        ).toISOString(),
        dbA: getLevelDbA(sampleIndex),
    }))
}
