import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import * as keepAwakeLibrary from '@sayem314/react-native-keep-awake'
import { makeImageFromView } from '@shopify/react-native-skia'
import type { Services } from '@tonefall/types/services'
import { Platform } from 'react-native'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import * as fileAccess from 'react-native-file-access'
import { trigger } from 'react-native-haptic-feedback'
import { launchImageLibrary } from 'react-native-image-picker'
import permissions from 'react-native-permissions'
import Share from 'react-native-share'
import { captureRef } from 'react-native-view-shot'

// eslint-disable-next-line no-restricted-imports -- package.json is outside the alias root
import { version } from '../../../package.json'
import { NativeAudioInputAdapter } from './audio-input'
import { NativeAudioOutputAdapter } from './audio-output'
import { NativeFileStore } from './file-store'
import { createHaptics } from './haptics'
import { createNativeImagePicker } from './image-picker'
import { createKeepAwake } from './keep-awake'
import { createMicrophonePermission } from './microphone-permission'
import { createScreenshotCapturer } from './screenshot-capturer'
import { createShareSheet } from './share-sheet'
import { NativeSoundClassifier } from './sound-classifier'
import NativeAudioInput from './specs/NativeAudioInput'
import NativeAudioOutput from './specs/NativeAudioOutput'
import NativeImageDownsampler from './specs/NativeImageDownsampler'
import NativeWidgetStore from './specs/NativeWidgetStore'
import { createWidgetStore } from './widget-store'

const DATABASE_NAME = 'tonefall'

export function createNativeServices(): Services {
    const platform = Platform.OS
    const fileStore = new NativeFileStore(fileAccess)
    return {
        audioInput: new NativeAudioInputAdapter(NativeAudioInput),
        audioOutput: new NativeAudioOutputAdapter(NativeAudioOutput),
        soundClassifier: new NativeSoundClassifier({
            platform,
            fileAccess,
            loadTensorflowModel,
        }),
        storage: createAsyncStorage(DATABASE_NAME),
        fileStore,
        imagePicker: createNativeImagePicker({
            launchImageLibrary,
            downsampler: NativeImageDownsampler,
            deleteFile: fileAccess.FileSystem.unlink,
        }),
        shareSheet: createShareSheet(Share),
        screenshotCapturer: createScreenshotCapturer({
            platform,
            captureRef,
            makeImageFromView,
            fileStore,
        }),
        microphonePermission: createMicrophonePermission(permissions, platform),
        widgetStore: createWidgetStore(NativeWidgetStore),
        keepAwake: createKeepAwake(keepAwakeLibrary),
        haptics: createHaptics(trigger),
        appVersion: version,
    }
}
