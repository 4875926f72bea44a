import {
    createSessionReport,
    type SessionReport,
} from '@tonefall/services/data/session-report'
import { selectDetectionsInRange } from '@tonefall/store/reducers/detections'
import { selectSessionById } from '@tonefall/store/reducers/sessions'
import { useCallback, useEffect, useState } from 'react'

import { useRuntime } from './useRuntime'

export type SessionReportState =
    | { status: 'loading'; progress: number }
    | { status: 'failed' }
    | { status: 'loaded'; report: SessionReport }

/** Loads the report of a session as it is now; a running session's report changes only on `reloadReport`. */
export function useSessionReport(sessionId: string): {
    state: SessionReportState
    reloadReport: () => void
} {
    const { storage, store } = useRuntime()
    const [state, setState] = useState<SessionReportState>({
        status: 'loading',
        progress: 0,
    })

    const reloadReport = useCallback(async () => {
        try {
            await storage.collectionsLoaded
            const samples = await storage.readSplSamples(sessionId, progress =>
                setState(current =>
                    current.status === 'loaded'
                        ? current
                        : { status: 'loading', progress },
                ),
            )
            const session = selectSessionById(store.getState(), sessionId)
            if (session) {
                const endMs = session.endedAt
                    ? Date.parse(session.endedAt)
                    : Infinity
                const detections = selectDetectionsInRange(
                    store.getState(),
                    Date.parse(session.startedAt),
                    endMs,
                )
                setState({
                    status: 'loaded',
                    report: createSessionReport(session, samples, detections),
                })
            }
        } catch {
            setState({ status: 'failed' })
        }
    }, [sessionId, storage, store])

    useEffect(() => {
        reloadReport()
    }, [reloadReport])

    return { state, reloadReport }
}
