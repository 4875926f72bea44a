import { addListener } from '@reduxjs/toolkit'
import type { AnalyzerEngine } from '@tonefall/engine/analyzer-engine'
import type { Detection } from '@tonefall/models/detection'
import type { Session, SplSample } from '@tonefall/models/session'
import { SpectrumAverager } from '@tonefall/services/data/spectrum-averager'
import { type Database, flushDatabase } from '@tonefall/services/local/database'
import type { SpectrumFrame } from '@tonefall/types/analyzer'
import {
    HOP_DURATION_SEC,
    SPL_SAMPLE_DURATION_SEC,
} from '@tonefall/utils/audio-constants'
import { roundNumber } from '@tonefall/utils/round-number'

import { hasDetection } from './detection-chunks'
import { recordDetection, selectDetectionChunks } from './reducers/detections'
import {
    editSession,
    recordSession,
    removeSession,
    selectSessionById,
} from './reducers/sessions'
import type { AppStore } from './store'

/** With the half second that is being measured, a killed process loses less than 5 s. */
const SAVE_INTERVAL_HOP_COUNT = Math.floor(4 / HOP_DURATION_SEC)
/** Levels are stored, and therefore exported, to 0.01 dB. */
const LEVEL_FRACTION_DIGIT_COUNT = 2

export type RecordedEngine = Pick<AnalyzerEngine, 'events' | 'startNewSession'>

/** Records the analyzer's detections, sessions, SPL samples and spectrum frames. */
export class AnalyzerRecorder {
    private runningSessionId: string | null = null
    private removedSessionId: string | null = null
    private lastSampleEndMs = 0
    private hopCount = 0
    private readonly lastDetectionIdsByCategory = new Map<number, string>()
    private readonly averager = new SpectrumAverager((timeSec, binPowers) => {
        if (this.runningSessionId !== null) {
            this.database.spectrumFrames.append(
                this.runningSessionId,
                timeSec,
                binPowers,
            )
        }
    })

    constructor(
        private readonly store: AppStore,
        private readonly database: Database,
        private readonly engine: RecordedEngine,
    ) {}

    /** Returns the function that stops recording. */
    start(): () => void {
        const { events } = this.engine
        events.on('spectrum', this.handleSpectrum, this)
        events.on('splSample', this.handleSplSample, this)
        events.on('session', this.handleSession, this)
        events.on('detection', this.handleDetection, this)
        events.on('captureState', this.flush, this)
        const unsubscribeFromEdits = this.store.dispatch(
            addListener({
                actionCreator: editSession,
                effect: ({ payload }) => {
                    this.saveSession(payload.id)
                    this.flush()
                },
            }),
        )
        const unsubscribeFromRemovals = this.store.dispatch(
            addListener({
                actionCreator: removeSession,
                effect: ({ payload }) => this.discardSession(payload),
            }),
        )
        return () => {
            events.off('spectrum', this.handleSpectrum, this)
            events.off('splSample', this.handleSplSample, this)
            events.off('session', this.handleSession, this)
            events.off('detection', this.handleDetection, this)
            events.off('captureState', this.flush, this)
            unsubscribeFromEdits()
            unsubscribeFromRemovals()
        }
    }

    private flush(): void {
        void flushDatabase(this.database)
    }

    private handleSpectrum(frame: SpectrumFrame): void {
        this.averager.push(frame)
        this.hopCount++
        if (this.hopCount % SAVE_INTERVAL_HOP_COUNT === 0) {
            this.flush()
        }
    }

    private handleSplSample(sample: SplSample): void {
        if (sample.sessionId === this.removedSessionId) {
            return
        }
        this.lastSampleEndMs =
            Date.parse(sample.t) + SPL_SAMPLE_DURATION_SEC * 1000
        this.database.splSamples.append({
            ...sample,
            dbA: roundNumber(sample.dbA, LEVEL_FRACTION_DIGIT_COUNT),
        })
    }

    private handleSession(session: Session): void {
        if (session.id === this.removedSessionId) {
            return
        }
        this.runningSessionId = session.id
        this.store.dispatch(recordSession(session))
        this.saveSession(session.id)
        if (session.endedAt !== null) {
            this.averager.finishSecond()
            this.runningSessionId = null
            this.flush()
        }
    }

    /** A running session is saved as ending with its last sample, so a killed process leaves it closed. */
    private saveSession(sessionId: string): void {
        const session = selectSessionById(this.store.getState(), sessionId)
        if (session) {
            const endedAt =
                session.endedAt ?? new Date(this.lastSampleEndMs).toISOString()
            this.database.sessions.put([{ ...session, endedAt }])
        }
    }

    private discardSession(sessionId: string): void {
        if (sessionId === this.runningSessionId) {
            this.removedSessionId = sessionId
            this.runningSessionId = null
            this.engine.startNewSession()
        }
    }

    private handleDetection(detection: Detection): void {
        const { id, categoryId } = detection
        const wasRemovedWhileOpen =
            this.lastDetectionIdsByCategory.get(categoryId) === id &&
            !hasDetection(
                selectDetectionChunks(this.store.getState()),
                detection,
            )
        if (!wasRemovedWhileOpen) {
            this.lastDetectionIdsByCategory.set(categoryId, id)
            const record = {
                ...detection,
                peakDb: roundNumber(
                    detection.peakDb,
                    LEVEL_FRACTION_DIGIT_COUNT,
                ),
            }
            this.store.dispatch(recordDetection(record))
            this.database.detections.put([record])
        }
    }
}
