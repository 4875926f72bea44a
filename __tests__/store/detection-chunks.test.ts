import {
    deleteDetections,
    sliceDetections,
    upsertDetections,
} from '@tonefall/store/detection-chunks'
import {
    addDetection,
    loadDetections,
    selectDetectionChunks,
} from '@tonefall/store/reducers/detections'
import { createStore } from '@tonefall/store/store'
import { shuffler } from 'd3-array'

import { detectionFactory } from '../../test/factories/detection-factory'
import { createRandom } from '../../test/signals/basic-signals'

/** In ascending order of `startedAt`. */
const DETECTIONS = detectionFactory.buildList(2000)
const CHUNKS = upsertDetections([], DETECTIONS)

it('sorts detections that arrive in any order', () => {
    const shuffledDetections = shuffler(createRandom(1))([...DETECTIONS])

    expect(upsertDetections([], shuffledDetections).flat()).toEqual(DETECTIONS)
})

it('keeps detections that start at the same time', () => {
    const detections = detectionFactory.buildList(2, {
        startedAt: DETECTIONS[0].startedAt,
    })

    expect(upsertDetections([], detections).flat()).toHaveLength(2)
})

it('replaces a detection that was extended after many later ones', () => {
    const extendedDetection = { ...DETECTIONS[0], confidence: 0.99 }

    expect(upsertDetections(CHUNKS, [extendedDetection]).flat()).toEqual([
        extendedDetection,
        ...DETECTIONS.slice(1),
    ])
})

it('deletes detections across chunks and leaves no empty chunk', () => {
    const chunks = deleteDetections(CHUNKS, DETECTIONS.slice(1, -1))

    expect(chunks).toEqual([[DETECTIONS[0]], [DETECTIONS.at(-1)]])
})

it('slices a time range that includes its start and excludes its end', () => {
    const [startMs, endMs] = [100, 1500].map(index =>
        Date.parse(DETECTIONS[index].startedAt),
    )

    expect(sliceDetections(CHUNKS, startMs, endMs)).toEqual(
        DETECTIONS.slice(100, 1500),
    )
})

it('copies only the last chunk on an append through the store', () => {
    const store = createStore()
    store.dispatch(loadDetections(DETECTIONS))
    const chunksBefore = selectDetectionChunks(store.getState())

    store.dispatch(addDetection(detectionFactory.build()))

    const chunks = selectDetectionChunks(store.getState())
    expect(chunks.filter(chunk => !chunksBefore.includes(chunk))).toEqual([
        chunks.at(-1),
    ])
})
