import {
    addDetection,
    clearDetections,
    removeDetections,
    selectDetectionChunks,
} from '@tonefall/store/reducers/detections'
import fc from 'fast-check'

import { detectionFactory } from '../../test/factories/detection-factory'
import {
    createStorageServices,
    launchStore,
    relaunchStore,
} from '../../test/storage-harness'

const RUN_OPTIONS = { seed: 20260115, numRuns: 80 }
/** Three detections with this label fill a page. */
const LARGE_LABEL = 'x'.repeat(80_000)

const getDetections = store => selectDetectionChunks(store.getState()).flat()
const getIds = store => getDetections(store).map(({ id }) => id)
const buildDetection = () => detectionFactory.build({ label: LARGE_LABEL })

/** Storage calls fail in this repeating pattern. */
const failurePatternArbitrary = fc.array(fc.boolean(), {
    minLength: 1,
    maxLength: 12,
})

function createStepsArbitrary(...actions: string[]) {
    return fc.array(
        fc.record({
            action: fc.constantFrom(...actions),
            index: fc.nat(),
            failurePattern: failurePatternArbitrary,
        }),
        { maxLength: 20, size: 'max' },
    )
}

function injectFailures(storage, failurePattern) {
    let callCount = 0
    storage.shouldFail = () =>
        failurePattern[callCount++ % failurePattern.length]
}

/** Performs user actions on a store, and tracks the detections that the user has not deleted. */
class LogModel {
    expectedIds: Set<string>
    private removedDetections = []

    constructor(storedDetections) {
        this.expectedIds = new Set(storedDetections.map(({ id }) => id))
    }

    applyStep(store, { action, index }) {
        const detections = getDetections(store)
        if (action === 'add') {
            this.add(store, buildDetection())
        } else if (action === 'remove' && detections.length > 0) {
            const detection = detections[index % detections.length]
            store.dispatch(removeDetections([detection]))
            this.expectedIds.delete(detection.id)
            this.removedDetections.push(detection)
        } else if (action === 'restore' && this.removedDetections.length > 0) {
            this.add(store, this.removedDetections.pop())
        } else if (action === 'clear') {
            store.dispatch(clearDetections())
            this.expectedIds.clear()
        }
    }

    private add(store, detection) {
        store.dispatch(addDetection(detection))
        this.expectedIds.add(detection.id)
    }
}

async function launchWithFailures(failurePattern) {
    const detections = Array.from({ length: 7 }, buildDetection)
    const services = await createStorageServices({ detections })
    injectFailures(services.storage, failurePattern)
    return {
        services,
        model: new LogModel(detections),
        app: await launchStore(services),
    }
}

it('stores exactly what the user kept once storage recovers', async () => {
    const stepsArbitrary = createStepsArbitrary(
        'add',
        'add',
        'add',
        'remove',
        'remove',
        'restore',
        'clear',
    )

    await fc.assert(
        fc.asyncProperty(
            failurePatternArbitrary,
            stepsArbitrary,
            async (launchFailures, steps) => {
                const { services, model, app } =
                    await launchWithFailures(launchFailures)
                for (const step of steps) {
                    injectFailures(services.storage, step.failurePattern)
                    model.applyStep(app.store, step)
                    // Other steps start while the write is still in progress.
                    if (step.index % 2 === 0) {
                        await app.connection.flush()
                    }
                }
                injectFailures(services.storage, [false])
                await app.connection.flush()

                const expectedIds = [...model.expectedIds].sort()
                expect(getIds(app.store).sort()).toEqual(expectedIds)
                expect(
                    getIds((await relaunchStore(services)).store).sort(),
                ).toEqual(expectedIds)
            },
        ),
        RUN_OPTIONS,
    )
})

it('never loses a saved record, whichever calls fail and whenever the process is killed', async () => {
    const stepsArbitrary = createStepsArbitrary(
        'add',
        'add',
        'remove',
        'restore',
        'kill',
    )

    await fc.assert(
        fc.asyncProperty(
            failurePatternArbitrary,
            stepsArbitrary,
            async (launchFailures, steps) => {
                let { services, model, app } =
                    await launchWithFailures(launchFailures)
                let savedIds = [...model.expectedIds]
                for (const step of steps) {
                    injectFailures(services.storage, step.failurePattern)
                    if (step.action === 'kill') {
                        app = await launchStore(services)
                    }
                    model.applyStep(app.store, step)
                    await app.connection.flush()

                    const storedIds = getIds(
                        (await relaunchStore(services)).store,
                    )
                    expect(storedIds).toEqual(
                        expect.arrayContaining(
                            savedIds.filter(id => model.expectedIds.has(id)),
                        ),
                    )
                    savedIds = storedIds
                }
            },
        ),
        { ...RUN_OPTIONS, numRuns: 30 },
    )
})
