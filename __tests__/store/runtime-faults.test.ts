import { DEFAULT_TONE } from '@tonefall/models/tone'
import { selectDetectionChunks } from '@tonefall/store/reducers/detections'
import { selectSessions } from '@tonefall/store/reducers/sessions'
import {
    saveTonePreset,
    selectTonePresets,
} from '@tonefall/store/reducers/tone-presets'
import { type Runtime, startRuntime } from '@tonefall/store/runtime'
import fc from 'fast-check'
import { AppState } from 'react-native'

import { tonePresetFactory } from '../../test/factories/tone-preset-factory'
import {
    createFakeServices,
    type FakeServices,
} from '../../test/fakes/fake-services'
import { advancePlayback } from '../../test/playback-harness'
import { createWhiteNoise } from '../../test/signals/basic-signals'

const RUN_OPTIONS = { seed: 20270110, numRuns: 40 }
/** Covers a slow device call and the fade-out of playback. */
const SETTLE_TIME_SEC = 0.4
const DEVICE_DELAY_MS = 60
const NOISE = createWhiteNoise(1, { durationSec: 1.1 })

interface Scenario {
    services: FakeServices
    runtime: Runtime
    stopRuntime: () => void
    isInBackground: boolean
    maxOpenCaptureCount: number
}

function setBackground(scenario: Scenario, isInBackground: boolean) {
    scenario.isInBackground = isInBackground
    AppState.emitChange(isInBackground ? 'background' : 'active')
}

const ACTIONS: Record<string, (scenario: Scenario) => unknown> = {
    start: ({ runtime }) => runtime.analyzerEngine.start(),
    pause: ({ runtime }) => runtime.analyzerEngine.pause(),
    visitTuner: ({ runtime }) => runtime.analyzerEngine.requestCapture()(),
    startNewSession: ({ runtime }) => runtime.analyzerEngine.startNewSession(),
    leaveApp: scenario => setBackground(scenario, true),
    returnToApp: scenario => setBackground(scenario, false),
    beginCall: ({ services }) => {
        services.audioInput.interrupt('call')
        services.audioOutput.interrupt('call')
    },
    endCall: ({ services }) => services.audioInput.endInterruption(),
    denyPermission: ({ services }) =>
        (services.microphonePermission.status = 'blocked'),
    grantPermission: ({ services }) =>
        (services.microphonePermission.status = 'granted'),
    playTone: ({ runtime }) =>
        runtime.playbackEngine.playTone(DEFAULT_TONE, 'generator'),
    stopTone: ({ runtime }) => runtime.playbackEngine.stop(),
    toggleStorageFailure: ({ services }) =>
        (services.storage.isFailing = !services.storage.isFailing),
    savePreset: ({ runtime }) =>
        runtime.store.dispatch(saveTonePreset(tonePresetFactory.build())),
    feedAudio: ({ services }) => services.audioInput.feed(NOISE),
}

/** Each step is an action and the time until the next; 0 s overlaps it with pending device calls. */
const stepsArbitrary = fc.array(
    fc.tuple(
        fc.constantFrom(...Object.keys(ACTIONS)),
        fc.constantFrom(0, 0.04, SETTLE_TIME_SEC),
    ),
    { minLength: 10, maxLength: 30 },
)

async function launchRuntime(services: FakeServices): Promise<Scenario> {
    const scenario = {
        services,
        isInBackground: false,
        maxOpenCaptureCount: 0,
    } as Scenario
    scenario.stopRuntime = startRuntime(
        services,
        runtime => (scenario.runtime = runtime),
    )
    await jest.advanceTimersByTimeAsync(1000)
    return scenario
}

function delayCaptureCalls(scenario: Scenario) {
    const { audioInput } = scenario.services
    for (const methodName of ['start', 'stop'] as const) {
        const callMethod = audioInput[methodName].bind(audioInput)
        audioInput[methodName] = async () => {
            await new Promise(resolve => setTimeout(resolve, DEVICE_DELAY_MS))
            const result = await callMethod()
            scenario.maxOpenCaptureCount = Math.max(
                scenario.maxOpenCaptureCount,
                audioInput.openCaptureCount,
            )
            return result
        }
    }
}

async function passTime({ services }: Scenario, durationSec: number) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 0.04) {
        await advancePlayback(services.audioOutput, 0.04)
    }
}

/** Runs random steps, then `checkScenario`; `checkSettledStep` runs after each step that had time to settle. */
function runScenarios({
    checkSettledStep = (_scenario: Scenario) => {},
    checkScenario = async (_scenario: Scenario) => {},
}) {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
        const scenario = await launchRuntime(createFakeServices())
        scenario.services.soundClassifier.setScores({ Dog: 0.9 })
        delayCaptureCalls(scenario)
        try {
            for (const [actionName, delaySec] of steps) {
                await ACTIONS[actionName](scenario)
                await passTime(scenario, delaySec)
                if (delaySec === SETTLE_TIME_SEC) {
                    checkSettledStep(scenario)
                }
            }
            await passTime(scenario, SETTLE_TIME_SEC)
            await checkScenario(scenario)
        } finally {
            scenario.stopRuntime()
            jest.clearAllTimers()
        }
    })
    return fc.assert(property, RUN_OPTIONS)
}

function listRecordIds({ store }: Runtime) {
    const state = store.getState()
    return [
        ...selectDetectionChunks(state).flat(),
        ...selectSessions(state),
        ...selectTonePresets(state),
    ]
        .map(({ id }) => id)
        .sort()
}

test('two captures are never open at once', () =>
    runScenarios({
        checkScenario: async scenario =>
            expect(scenario.maxOpenCaptureCount).toBeLessThanOrEqual(1),
    }))

test('neither the microphone nor the output is open in the background', () =>
    runScenarios({
        checkSettledStep: ({ isInBackground, services }) => {
            const isAudioOpen =
                services.audioInput.openCaptureCount > 0 ||
                services.audioOutput.isOpen
            expect(isInBackground && isAudioOpen).toBe(false)
        },
    }))

test('every record survives a relaunch once storage works again', () =>
    runScenarios({
        checkScenario: async scenario => {
            scenario.services.storage.isFailing = false
            setBackground(scenario, true)
            await passTime(scenario, SETTLE_TIME_SEC)

            const relaunched = await launchRuntime({
                ...createFakeServices(),
                storage: scenario.services.storage,
            })
            relaunched.stopRuntime()

            expect(listRecordIds(relaunched.runtime)).toEqual(
                listRecordIds(scenario.runtime),
            )
        },
    }))
