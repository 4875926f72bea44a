import type { CodegenTypes } from 'react-native'

export type FakeNativeEvent<Value> = CodegenTypes.EventEmitter<Value> & {
    emit(value: Value): void
}

/** A TurboModule event property that a test can emit. */
export function createFakeNativeEvent<Value>(): FakeNativeEvent<Value> {
    const listeners = new Set<(value: Value) => void>()
    const addListener = (listener: (value: Value) => void) => {
        listeners.add(listener)
        return { remove: () => listeners.delete(listener) }
    }
    return Object.assign(addListener, {
        emit: (value: Value) => listeners.forEach(listener => listener(value)),
    }) as unknown as FakeNativeEvent<Value>
}

/** The error with which React Native rejects the promise of a native method. */
export function createNativeError(code: string, message: string = code): Error {
    return Object.assign(new Error(message), { code })
}
