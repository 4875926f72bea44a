import { DeviceError } from '@tonefall/utils/device-error'

import { ScriptedClassifier } from '../../dev/scripted-classifier'
import { FakeAudioInput } from './fake-audio-input'
import { FakeAudioOutput } from './fake-audio-output'
import { FakeFileStore } from './fake-file-store'
import { FakeImagePicker } from './fake-image-picker'
import { FakeMicrophonePermission } from './fake-microphone-permission'
import { FakeStorage } from './fake-storage'

export const SCREENSHOT_URI = 'file:///cache/screenshot.png'

/** A microphone that refuses to start without the permission, as on a phone. */
class PermissionCheckingAudioInput extends FakeAudioInput {
    constructor(private readonly permission: FakeMicrophonePermission) {
        super()
    }

    async start() {
        if (this.permission.status !== 'granted') {
            throw new DeviceError('denied')
        }
        return super.start()
    }
}

export function createFakeServices() {
    const microphonePermission = new FakeMicrophonePermission()
    return {
        audioInput: new PermissionCheckingAudioInput(microphonePermission),
        audioOutput: new FakeAudioOutput(),
        soundClassifier: new ScriptedClassifier(),
        storage: new FakeStorage(),
        fileStore: new FakeFileStore(),
        imagePicker: new FakeImagePicker(),
        shareSheet: { shareFiles: jest.fn().mockResolvedValue(undefined) },
        screenshotCapturer: {
            captureView: jest.fn().mockResolvedValue(SCREENSHOT_URI),
        },
        microphonePermission,
        widgetStore: { writeContent: jest.fn().mockResolvedValue(undefined) },
        keepAwake: { setActive: jest.fn() },
        haptics: { trigger: jest.fn() },
        appVersion: '1.0.0',
    }
}

export type FakeServices = ReturnType<typeof createFakeServices>
