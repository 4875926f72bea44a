import { CaptureController } from '@tonefall/engine/capture-controller'
import fc from 'fast-check'

import {
    FakeAudioInput,
    flushMicrotasks,
} from '../../test/fakes/fake-audio-input'

/** `start` and `stop` stay pending until the test completes them. */
class SlowAudioInput extends FakeAudioInput {
    pendingCalls = []
    maxOpenCaptureCount = 0

    async start() {
        const format = await super.start()
        this.maxOpenCaptureCount = Math.max(
            this.maxOpenCaptureCount,
            this.openCaptureCount,
        )
        await new Promise(resolve => this.pendingCalls.push(resolve))
        return format
    }

    async stop() {
        await new Promise(resolve => this.pendingCalls.push(resolve))
        await super.stop()
    }

    async completeCall() {
        await flushMicrotasks()
        this.pendingCalls.shift()?.()
        await flushMicrotasks()
    }

    async completeAllCalls() {
        do {
            await this.completeCall()
        } while (this.pendingCalls.length > 0)
    }
}

function createController(audioInput = new FakeAudioInput()) {
    const statuses = []
    const controller = new CaptureController(audioInput, state =>
        statuses.push(state.status),
    )
    return { audioInput, controller, statuses }
}

async function createStartedController(startErrorCode = null) {
    const setup = createController()
    setup.audioInput.startErrorCode = startErrorCode
    setup.controller.start()
    await flushMicrotasks()
    return setup
}

describe('CaptureController', () => {
    it('stays idle with a closed microphone until it is started', async () => {
        const { audioInput, controller } = createController()

        controller.setAppActive(false)
        controller.setAppActive(true)
        await flushMicrotasks()

        expect(controller.getState()).toEqual({ status: 'idle' })
        expect(audioInput.startCount).toBe(0)
    })

    it('releases the microphone on pause', async () => {
        const { audioInput, controller, statuses } =
            await createStartedController()

        controller.pause()
        await flushMicrotasks()

        expect(statuses).toEqual(['starting', 'running', 'paused'])
        expect(audioInput.openCaptureCount).toBe(0)
    })

    it('closes the microphone in the background and reopens it on return', async () => {
        const { audioInput, controller } = await createStartedController()

        controller.setAppActive(false)
        await flushMicrotasks()
        expect(audioInput.openCaptureCount).toBe(0)

        controller.setAppActive(true)
        await flushMicrotasks()
        expect(controller.getState().status).toBe('running')
    })

    it('stays paused on return from the background', async () => {
        const { controller } = await createStartedController()

        controller.pause()
        controller.setAppActive(false)
        controller.setAppActive(true)
        await flushMicrotasks()

        expect(controller.getState().status).toBe('paused')
    })

    it.each([
        ['denied', { status: 'denied' }],
        ['busy', { status: 'interrupted', reason: 'call' }],
        ['unavailable', { status: 'failed' }],
    ])('tries once when start rejects with %s', async (code, expectedState) => {
        const { audioInput, controller } = await createStartedController(code)

        expect(controller.getState()).toEqual(expectedState)
        expect(audioInput.startCount).toBe(1)
    })

    it('starts on return from the system settings, where the permission was granted', async () => {
        const { audioInput, controller } =
            await createStartedController('denied')

        controller.setAppActive(false)
        audioInput.startErrorCode = null
        controller.setAppActive(true)
        await flushMicrotasks()

        expect(controller.getState().status).toBe('running')
    })

    it.each(['call', 'silenced'])(
        'releases the microphone for the interruption "%s" and resumes when it ends',
        async reason => {
            const { audioInput, controller } = await createStartedController()

            audioInput.interrupt(reason)
            await flushMicrotasks()
            expect(controller.getState()).toEqual({
                status: 'interrupted',
                reason,
            })
            expect(audioInput.openCaptureCount).toBe(0)

            audioInput.endInterruption()
            await flushMicrotasks()
            expect(controller.getState().status).toBe('running')
        },
    )

    it('does not resume after a call if the user paused during it', async () => {
        const { audioInput, controller } = await createStartedController()

        audioInput.interrupt('call')
        controller.pause()
        audioInput.endInterruption()
        await flushMicrotasks()

        expect(controller.getState().status).toBe('paused')
    })

    it('restarts by itself after a route change', async () => {
        const { audioInput, statuses } = await createStartedController()

        audioInput.interrupt('routeChange')
        await flushMicrotasks()

        expect(statuses).toEqual(['starting', 'running', 'starting', 'running'])
        expect(audioInput.startCount).toBe(2)
    })

    it('retries after an error when the user starts', async () => {
        const { audioInput, controller } = await createStartedController()

        audioInput.interrupt('error')
        controller.start()
        await flushMicrotasks()

        expect(controller.getState().status).toBe('running')
        expect(audioInput.startCount).toBe(2)
    })

    it('fails when stop rejects', async () => {
        const { audioInput, controller } = createController()
        audioInput.stop = () => Promise.reject(new Error('stop failed'))
        controller.start()
        await flushMicrotasks()

        audioInput.interrupt('routeChange')
        await flushMicrotasks()

        expect(controller.getState().status).toBe('failed')
    })

    it('captures while paused until every request is released', async () => {
        const { controller } = await createStartedController()
        controller.pause()
        const releaseFirst = controller.requestCapture()
        const releaseSecond = controller.requestCapture()
        await flushMicrotasks()

        releaseFirst()
        releaseFirst()
        expect(controller.getState().status).toBe('running')

        releaseSecond()
        expect(controller.getState().status).toBe('paused')
    })

    it('opens one capture at a time over 20 screen switches with slow calls', async () => {
        const { audioInput, controller } = createController(
            new SlowAudioInput(),
        )

        for (let switchCount = 0; switchCount < 20; switchCount++) {
            const release = controller.requestCapture()
            await audioInput.completeCall()
            release()
        }
        await audioInput.completeAllCalls()

        expect(audioInput.maxOpenCaptureCount).toBe(1)
        expect(audioInput.openCaptureCount).toBe(0)
    })
})

describe('CaptureController under random orders of events', () => {
    const ACTIONS = {
        start: ({ controller }) => controller.start(),
        pause: ({ controller }) => controller.pause(),
        request: ({ controller, releases }) =>
            releases.push(controller.requestCapture()),
        release: ({ releases }) => releases.pop()?.(),
        background: ({ controller }) => controller.setAppActive(false),
        foreground: ({ controller }) => controller.setAppActive(true),
        call: ({ audioInput }) => audioInput.interrupt('call'),
        endCall: ({ audioInput }) => audioInput.endInterruption(),
        routeChange: ({ audioInput }) => audioInput.interrupt('routeChange'),
        deny: ({ audioInput }) => (audioInput.startErrorCode = 'denied'),
        grant: ({ audioInput }) => (audioInput.startErrorCode = null),
        completeCall: ({ audioInput }) => audioInput.completeCall(),
    }

    /** Runs `check` after each of 300 seeded sequences, followed by `finalActions`. */
    function expectAfterAnySequence(finalActions, check) {
        const sequences = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
            maxLength: 40,
            size: 'max',
        })
        const property = fc.asyncProperty(sequences, async names => {
            const setup = {
                ...createController(new SlowAudioInput()),
                releases: [],
            }
            for (const name of [...names, ...finalActions]) {
                await ACTIONS[name](setup)
            }
            await setup.audioInput.completeAllCalls()
            check(setup)
        })
        return fc.assert(property, { seed: 1, numRuns: 300 })
    }

    it('never opens two captures', async () => {
        await expectAfterAnySequence([], ({ audioInput }) =>
            expect(audioInput.maxOpenCaptureCount).toBeLessThanOrEqual(1),
        )
    })

    it('reports running exactly when the microphone is open', async () => {
        await expectAfterAnySequence([], ({ audioInput, controller }) =>
            expect(controller.getState().status === 'running').toBe(
                audioInput.openCaptureCount === 1,
            ),
        )
    })

    it('leaves the microphone closed in the background', async () => {
        await expectAfterAnySequence(
            ['background', 'endCall'],
            ({ audioInput }) => expect(audioInput.openCaptureCount).toBe(0),
        )
    })

    it('recovers when the user starts', async () => {
        await expectAfterAnySequence(
            ['grant', 'foreground', 'completeCall', 'start'],
            ({ controller }) =>
                expect(controller.getState().status).toBe('running'),
        )
    })
})
