import {
    type CsvSource,
    shareCsvSources,
} from '@tonefall/services/data/csv-file'
import { getDeviceErrorCode } from '@tonefall/utils/device-error'
import { useEffect, useRef, useState } from 'react'

import { useRuntime } from './useRuntime'

export type CsvSharingState =
    | { status: 'idle' }
    | { status: 'writing'; writtenRowCount: number; rowCount: number }
    | { status: 'diskFull' | 'failed'; source: CsvSource }

interface CsvSharing {
    state: CsvSharingState
    /** Resolves with false after a failure, which `state` then describes. */
    share(source: CsvSource): Promise<boolean>
    cancel(): void
}

/** Writes and shares one CSV file, with progress. Unmounting cancels it. */
export function useCsvSharing(): CsvSharing {
    const { services } = useRuntime()
    const [state, setState] = useState<CsvSharingState>({ status: 'idle' })
    const controllerRef = useRef<AbortController | null>(null)

    useEffect(() => () => controllerRef.current?.abort(), [])

    const share = async (source: CsvSource): Promise<boolean> => {
        const onProgress = (writtenRowCount: number): void =>
            setState({
                status: 'writing',
                writtenRowCount,
                rowCount: source.rowCount,
            })
        controllerRef.current = new AbortController()
        const { signal } = controllerRef.current
        onProgress(0)
        try {
            await shareCsvSources(services, [source], { signal, onProgress })
            setState({ status: 'idle' })
            return true
        } catch (error) {
            const isDiskFull = getDeviceErrorCode(error) === 'diskFull'
            setState({ status: isDiskFull ? 'diskFull' : 'failed', source })
            return false
        }
    }

    return { state, share, cancel: () => controllerRef.current?.abort() }
}
