import type { FileLocation } from '@tonefall/types/file-store'
import type {
    KeyValueStorage,
    PermissionStatus,
    Services,
    ShareSheet,
    WidgetContent,
} from '@tonefall/types/services'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { toPng } from 'html-to-image'

import { version } from '../../package.json'
import { FakeFileStore } from '../../test/fakes/fake-file-store'
import { FakeMicrophonePermission } from '../../test/fakes/fake-microphone-permission'
import { BrowserAudioOutput } from '../browser-audio-output'
import { loadBrowserClassifier } from '../browser-classifier'
import { createBrowserImagePicker } from '../browser-image-picker'
import { ScriptedClassifier } from '../scripted-classifier'
import { createDemoSignal } from './demo-signal'
import { PreviewAudioInput } from './preview-audio-input'
import type { PreviewControls } from './preview-controls'

/** One entry per half second, in step with the demo signal. */
const DEMO_SCRIPT = [
    ...Array(16).fill({ 'Chirp, tweet': 0.8 }),
    ...Array(16).fill({ Guitar: 0.7 }),
]

const browserStorage: KeyValueStorage = {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
}

/** Like the phone's file store, it settles an append in a later task, so that the UI runs during an export. */
class PreviewFileStore extends FakeFileStore {
    async appendText(location: FileLocation, text: string): Promise<void> {
        await new Promise(resolve => setTimeout(resolve))
        return super.appendText(location, text)
    }
}

/** Downloads each shared file. */
function createDownloadShareSheet(fileStore: FakeFileStore): ShareSheet {
    return {
        async shareFiles(files) {
            for (const { uri, mimeType } of files) {
                const link = document.createElement('a')
                const isScreenshot = uri.startsWith('data:')
                link.href = isScreenshot
                    ? uri
                    : URL.createObjectURL(
                          new Blob([new Uint8Array(fileStore.getBytes(uri))], {
                              type: mimeType,
                          }),
                      )
                link.download = isScreenshot
                    ? 'tonefall.png'
                    : uri.replace(/^.*\//, '')
                link.click()
            }
        },
    }
}

/** `AppState` follows the page's visibility, so the app goes to the background and returns. */
function simulateVisitToSystemSettings(): void {
    Object.defineProperty(document, 'visibilityState', {
        value: 'hidden',
        configurable: true,
    })
    document.dispatchEvent(new Event('visibilitychange'))
    Reflect.deleteProperty(document, 'visibilityState')
    setTimeout(() => document.dispatchEvent(new Event('visibilitychange')))
}

async function decodeWavFile(bytes: Uint8Array): Promise<Float32Array> {
    const context = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ)
    return (
        await context.decodeAudioData(new Uint8Array(bytes).buffer)
    ).getChannelData(0)
}

/** `parameters`: `permission` and `promptResult` (a `PermissionStatus` each), and `source` (`microphone` or `silence`). */
export async function createPreview(
    parameters: URLSearchParams,
): Promise<{ services: Services; controls: PreviewControls }> {
    const microphonePermission = new FakeMicrophonePermission()
    microphonePermission.status = (parameters.get('permission') ??
        'granted') as PermissionStatus
    microphonePermission.promptResult = (parameters.get('promptResult') ??
        'granted') as PermissionStatus

    const demoSource = { samples: createDemoSignal(), isLooping: true }
    const silentSource = { samples: new Float32Array(0), isLooping: false }
    const sourceName = parameters.get('source')
    const audioOutput = new BrowserAudioOutput()
    const audioInput = new PreviewAudioInput(
        sourceName === 'microphone'
            ? sourceName
            : sourceName === 'silence'
              ? silentSource
              : demoSource,
        microphonePermission,
        output => audioOutput.readLoopbackSamples(output),
    )
    const modelClassifier = await loadBrowserClassifier()
    const fileStore = new PreviewFileStore()
    let widgetContent: WidgetContent | null = null

    const services: Services = {
        audioInput,
        audioOutput,
        soundClassifier: modelClassifier ?? new ScriptedClassifier(DEMO_SCRIPT),
        storage: browserStorage,
        fileStore,
        imagePicker: createBrowserImagePicker(),
        shareSheet: createDownloadShareSheet(fileStore),
        screenshotCapturer: {
            captureView: view =>
                toPng(view as unknown as HTMLElement, { pixelRatio: 2 }),
        },
        microphonePermission,
        widgetStore: {
            async writeContent(content) {
                widgetContent = content
            },
        },
        keepAwake: { setActive() {} },
        haptics: { trigger() {} },
        appVersion: version,
    }
    const controls: PreviewControls = {
        hasModel: modelClassifier !== null,
        selectDemoSignal: () => audioInput.setSource(demoSource),
        selectMicrophone: () => audioInput.setSource('microphone'),
        selectWavFile: async (bytes, isLooping) =>
            audioInput.setSource({
                samples: await decodeWavFile(bytes),
                isLooping,
            }),
        skipAhead: durationSec => audioInput.skipAhead(durationSec),
        setPermission(status) {
            microphonePermission.status = status
            simulateVisitToSystemSettings()
        },
        interruptCapture: reason => audioInput.interrupt(reason),
        interruptPlayback: reason => audioOutput.interrupt(reason),
        endInterruption: () => audioInput.endInterruption(),
        fillDisk() {
            fileStore.capacityBytes = 0
        },
        getWidgetContent: () => widgetContent,
    }
    return { services, controls }
}
