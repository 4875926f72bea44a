import {
    createEntityAdapter,
    createSlice,
    type PayloadAction,
} from '@reduxjs/toolkit'
import type { Session, StoredSession } from '@tonefall/models/session'
import { descending } from 'd3-array'

interface SessionTextChange {
    id: string
    changes: Partial<Pick<StoredSession, 'name' | 'note'>>
}

const adapter = createEntityAdapter<StoredSession>({
    sortComparer: (first, second) =>
        descending(first.startedAt, second.startedAt),
})
const { selectAll, selectById } = adapter.getSelectors()

export const sessionsSlice = createSlice({
    name: 'sessions',
    initialState: adapter.getInitialState({ isLoaded: false }),
    reducers: {
        loadSessions(state, { payload }: PayloadAction<StoredSession[]>) {
            adapter.setMany(state, payload)
        },
        finishLoadingSessions(state) {
            state.isLoaded = true
        },
        /** Stores the engine's latest figures and keeps the user's text. */
        recordSession(state, { payload }: PayloadAction<Session>) {
            const storedSession = state.entities[payload.id]
            if (storedSession) {
                Object.assign(storedSession, payload)
            } else {
                adapter.addOne(state, { ...payload, name: '', note: '' })
            }
        },
        editSession(state, { payload }: PayloadAction<SessionTextChange>) {
            adapter.updateOne(state, payload)
        },
        /** `connectStorage` also deletes the session's SPL samples and spectrum frames. */
        removeSession(state, { payload }: PayloadAction<string>) {
            adapter.removeOne(state, payload)
        },
    },
    selectors: {
        selectAreSessionsLoaded: state => state.isLoaded,
        /** Newest first. The running session has `endedAt: null`. */
        selectSessions: state => selectAll(state),
        selectSessionById: (state, id: string): StoredSession | undefined =>
            selectById(state, id),
    },
})

export const {
    editSession,
    finishLoadingSessions,
    loadSessions,
    recordSession,
    removeSession,
} = sessionsSlice.actions
export const { selectAreSessionsLoaded, selectSessionById, selectSessions } =
    sessionsSlice.selectors
