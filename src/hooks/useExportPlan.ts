import { getCategoryName } from '@tonefall/i18n/i18n'
import {
    type ExportPlan,
    type ExportRequest,
    planExport,
} from '@tonefall/services/data/export-plan'
import { sliceDetections } from '@tonefall/store/detection-chunks'
import { selectDetectionChunks } from '@tonefall/store/reducers/detections'
import { selectSessions } from '@tonefall/store/reducers/sessions'
import type { Runtime } from '@tonefall/store/runtime'
import { useEffect, useReducer, useState } from 'react'

import { useRuntime } from './useRuntime'

export type ExportPlanState =
    | { status: 'none' | 'counting' | 'failed' }
    | { status: 'ready'; plan: ExportPlan }

async function planStoredExport(
    { storage, store, i18n }: Runtime,
    request: ExportRequest,
    signal: AbortSignal,
): Promise<ExportPlan> {
    await storage.collectionsLoaded
    await storage.flush()
    const state = store.getState()
    return planExport(
        {
            sessions: selectSessions(state),
            spectrumFrames: storage.spectrumFrames,
            readSplSamples: storage.readSplSamples,
            findDetections: (startMs, endMs) =>
                sliceDetections(selectDetectionChunks(state), startMs, endMs),
            getLabel: categoryId => getCategoryName(i18n.t, categoryId),
        },
        request,
        signal,
    )
}

/** Selects the rows of `request`, again whenever its identity changes or the returned function is called. */
export function useExportPlan(
    request: ExportRequest | null,
): [state: ExportPlanState, refresh: () => void] {
    const runtime = useRuntime()
    const [state, setState] = useState<ExportPlanState>({ status: 'counting' })
    const [refreshCount, refresh] = useReducer(count => count + 1, 0)

    useEffect(() => {
        if (request === null) {
            return
        }
        const controller = new AbortController()
        const { signal } = controller
        setState({ status: 'counting' })
        planStoredExport(runtime, request, signal).then(
            plan => signal.aborted || setState({ status: 'ready', plan }),
            () => signal.aborted || setState({ status: 'failed' }),
        )
        return () => controller.abort()
    }, [runtime, request, refreshCount])

    return [request === null ? { status: 'none' } : state, refresh]
}
