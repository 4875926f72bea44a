import { type Tuning, TuningMonitor } from '@tonefall/engine/tuning-monitor'
import { HOP_DURATION_SEC } from '@tonefall/utils/audio-constants'
import type { Note } from '@tonefall/utils/notes'
import { type RefObject, useEffect, useRef, useState } from 'react'
import {
    Easing,
    type SharedValue,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'

import { useAnalyzerEvent } from './useAnalyzerEvent'
import { useCaptureState } from './useCaptureState'
import { useRuntime } from './useRuntime'
import { useSetting } from './useSetting'

export const TRACE_DURATION_SEC = 8
const TRACE_HOP_COUNT = Math.floor(TRACE_DURATION_SEC / HOP_DURATION_SEC)
const NEEDLE_ANIMATION = { duration: 160, easing: Easing.out(Easing.quad) }

interface LiveTuning {
    /** Updates with the readout clock. */
    tuning: Tuning | null
    needleOffsetCents: SharedValue<number>
    /** One entry per hop, the latest last; null without a pitch. */
    noteHistory: RefObject<(Note | null)[]>
}

/** Follows the pitch while `isVisible`, and triggers the success haptic when a note settles in tune. */
export function useTuning(isVisible: boolean): LiveTuning {
    const { playbackEngine, readoutClock, services } = useRuntime()
    const [a4Hz] = useSetting('a4Hz')
    const isListening = useCaptureState().status === 'running' && isVisible
    const [tuning, setTuning] = useState<Tuning | null>(null)
    const needleOffsetCents = useSharedValue(0)
    const noteHistory = useRef<(Note | null)[]>([])
    const monitor = useRef<TuningMonitor | null>(null)
    const latestTuning = useRef<Tuning | null>(null)

    useEffect(() => {
        if (!isListening) {
            return undefined
        }
        noteHistory.current = []
        monitor.current = new TuningMonitor(() => {
            // The microphone also hears the reference tone, which is always in tune.
            if (playbackEngine.getState().status !== 'playing') {
                services.haptics.trigger('success')
            }
        })
        const unsubscribe = readoutClock.subscribe(() =>
            setTuning(latestTuning.current),
        )
        return () => {
            unsubscribe()
            latestTuning.current = null
            setTuning(null)
            needleOffsetCents.set(0)
        }
    }, [isListening, needleOffsetCents, playbackEngine, readoutClock, services])

    useAnalyzerEvent(
        'pitch',
        reading => {
            const nextTuning =
                monitor.current?.addReading(reading, a4Hz) ?? null
            if (nextTuning !== latestTuning.current) {
                needleOffsetCents.set(
                    withTiming(
                        nextTuning?.note.offsetCents ?? 0,
                        NEEDLE_ANIMATION,
                    ),
                )
            }
            latestTuning.current = nextTuning
            noteHistory.current = [
                ...noteHistory.current.slice(-TRACE_HOP_COUNT),
                nextTuning?.note ?? null,
            ]
        },
        isListening,
    )

    return { tuning, needleOffsetCents, noteHistory }
}
