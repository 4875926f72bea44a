import { RuntimeContext } from '@tonefall/context/runtime-context'
import type { Runtime } from '@tonefall/store/runtime'
import { useContext } from 'react'

export function useRuntime(): Runtime {
    const runtime = useContext(RuntimeContext)
    if (!runtime) {
        throw new Error('useRuntime requires a RuntimeProvider ancestor')
    }
    return runtime
}
