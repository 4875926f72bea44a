import {
    RoomTestRunner,
    type RoomTestState,
} from '@tonefall/engine/room-test-runner'
import { addRoomTest } from '@tonefall/store/reducers/room-tests'
import { useEffect, useState } from 'react'

import { useRuntime } from './useRuntime'

interface RoomTest {
    state: RoomTestState
    startTest: () => void
    /** Also clears a failure. */
    cancelTest: () => void
}

/** Runs room tests and stores their results. Unmounting cancels a run. */
export function useRoomTest(): RoomTest {
    const { analyzerEngine, playbackEngine, store } = useRuntime()
    const [runner] = useState(
        () => new RoomTestRunner({ analyzerEngine, playbackEngine }),
    )
    const [state, setState] = useState(runner.getState())

    useEffect(() => {
        const handleState = (newState: RoomTestState): void => {
            if (newState.status === 'completed') {
                store.dispatch(addRoomTest(newState.result))
            }
            setState(newState)
        }
        runner.events.on('state', handleState)
        return () => {
            runner.events.off('state', handleState)
            runner.cancel()
        }
    }, [runner, store])

    return {
        state,
        startTest: () => runner.start(),
        cancelTest: () => runner.cancel(),
    }
}
