import {
    saveTonePreset,
    selectTonePresets,
} from '@tonefall/store/reducers/tone-presets'
import { startRuntime } from '@tonefall/store/runtime'

import { tonePresetFactory } from '../../test/factories/tone-preset-factory'
import { createFakeServices } from '../../test/fakes/fake-services'

const SLOW_CALL_DURATION_MS = 200

function mountRuntime(services) {
    const mount = { runtime: null, stop: null }
    mount.stop = startRuntime(services, runtime => (mount.runtime = runtime))
    return mount
}

function settleRuntime() {
    return jest.advanceTimersByTimeAsync(5 * SLOW_CALL_DURATION_MS)
}

function delayMethod(service, methodName) {
    const callMethod = service[methodName].bind(service)
    service[methodName] = async (...args) => {
        await new Promise(resolve => setTimeout(resolve, SLOW_CALL_DURATION_MS))
        return callMethod(...args)
    }
}

let services
let firstMount

beforeEach(async () => {
    services = createFakeServices()
    firstMount = mountRuntime(services)
    await settleRuntime()
})

test('a stopped runtime leaves no listener on the audio devices', () => {
    firstMount.stop()

    expect(services.audioInput.events.eventNames()).toEqual([])
    expect(services.audioOutput.events.eventNames()).toEqual([])
})

test('a remount opens the microphone only after a slow stop has closed it', async () => {
    delayMethod(services.audioInput, 'stop')

    firstMount.stop()
    mountRuntime(services)
    await jest.advanceTimersByTimeAsync(SLOW_CALL_DURATION_MS - 1)
    const earlyStartCount = services.audioInput.startCount
    await settleRuntime()

    expect([earlyStartCount, services.audioInput.startCount]).toEqual([1, 2])
})

test('a remount loads a record that was still being written', async () => {
    const preset = tonePresetFactory.build()
    delayMethod(services.storage, 'setItem')
    firstMount.runtime.store.dispatch(saveTonePreset(preset))

    firstMount.stop()
    const secondMount = mountRuntime(services)
    await settleRuntime()

    expect(selectTonePresets(secondMount.runtime.store.getState())).toEqual([
        preset,
    ])
})

test("an unmount that follows the next mount leaves the new runtime's capture open", async () => {
    const secondMount = mountRuntime(services)
    await settleRuntime()
    const overlapCaptureCount = services.audioInput.openCaptureCount

    firstMount.stop()
    await settleRuntime()

    expect([overlapCaptureCount, services.audioInput.openCaptureCount]).toEqual(
        [1, 1],
    )
    expect(secondMount.runtime.analyzerEngine.getCaptureState().status).toBe(
        'running',
    )
})

test('a runtime that is stopped at once never opens the microphone', async () => {
    mountRuntime(services).stop()
    await settleRuntime()

    expect(services.audioInput.startCount).toBe(1)
})

test('a failed permission check does not block the launch', async () => {
    services.microphonePermission.getStatus = () => Promise.reject(new Error())

    const secondMount = mountRuntime(services)
    await settleRuntime()

    expect(secondMount.runtime).not.toBeNull()
})
