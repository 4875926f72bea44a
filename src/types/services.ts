import type { View } from 'react-native'

import type { AudioInput } from './audio-input'
import type { AudioOutput } from './audio-output'
import type { FileStore } from './file-store'
import type { ImagePicker } from './image-picker'

export interface SoundClassifier {
    /** Resolves with 521 scores for 15,600 samples at 16 kHz. Calls must not overlap. */
    classify(samples: Float32Array): Promise<number[]>
}

export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>
    setItem(key: string, value: string): Promise<void>
    removeItem(key: string): Promise<void>
    getAllKeys(): Promise<string[]>
}

export interface SharedFile {
    uri: string
    mimeType: 'text/csv' | 'image/png'
}

export interface ShareSheet {
    /** Also resolves when the user cancels. */
    shareFiles(files: SharedFile[]): Promise<void>
}

export interface ScreenshotCapturer {
    /** Resolves with the URI of a PNG file that shows `view`. */
    captureView(view: View): Promise<string>
}

/** `requestable`: a request may show the system prompt. `blocked`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked'

export interface MicrophonePermission {
    getStatus(): Promise<PermissionStatus>
    request(): Promise<PermissionStatus>
    openSettings(): Promise<void>
}

/** Text for the home-screen widget, already in the app's language. */
export interface WidgetContent {
    title: string
    /** The detection's label, or the empty message. */
    label: string
    /** Empty when there is no detection. */
    confidenceText: string
    /** Empty when there is no detection. */
    timeText: string
}

export interface WidgetStore {
    writeContent(content: WidgetContent): Promise<void>
}

export interface KeepAwake {
    setActive(isActive: boolean): void
}

export interface Haptics {
    trigger(feedback: 'selection' | 'success'): void
}

/** Everything that the app needs from the device. An entry point hands these to `App`. */
export interface Services {
    audioInput: AudioInput
    audioOutput: AudioOutput
    soundClassifier: SoundClassifier
    storage: KeyValueStorage
    fileStore: FileStore
    imagePicker: ImagePicker
    shareSheet: ShareSheet
    screenshotCapturer: ScreenshotCapturer
    microphonePermission: MicrophonePermission
    widgetStore: WidgetStore
    keepAwake: KeepAwake
    haptics: Haptics
    /** The installed version, from package.json. */
    appVersion: string
}
