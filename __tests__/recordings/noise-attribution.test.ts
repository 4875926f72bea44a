import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { getCategory } from '@tonefall/utils/categories'
import { greatest, rollup, sum } from 'd3-array'

import { loadNodeClassifier } from '../../dev/node-classifier'
import { createStartedEngine } from '../../test/engine-harness'
import { readRecording } from '../../test/recordings/recording-files'
import {
    concatenateSignals,
    mixSignals,
    scaleSignal,
} from '../../test/signals/basic-signals'

/** Each part is [name, fileName, startSec, exposureDbA]. The exposure level is the clip's A-weighted energy in 1 s. */
const SCENES = {
    'a loud dog over rain': [
        ['Rain', '1-17367-A-10.wav', 0, 60],
        ['Rain', '1-21189-A-10.wav', 5, 60],
        ['Dog', '1-100032-A-0.wav', 0.3, 80],
        ['Dog', '1-110389-A-0.wav', 7.1, 80],
        ['Church bell', '1-21421-A-46.wav', 10, 79],
        ['Crow', '1-39835-A-9.wav', 15, 76],
    ],
    // Rain masks these barks: the model scores Dog below the minimum confidence and reports only Animal.
    'a faint dog over rain': [
        ['Rain', '1-17367-A-10.wav', 0, 67],
        ['Rain', '1-21189-A-10.wav', 5, 67],
        ['Animal', '1-100032-A-0.wav', 0.3, 74],
        ['Animal', '1-110389-A-0.wav', 7.1, 74],
        ['Church bell', '1-21421-A-46.wav', 10, 71],
        ['Crow', '1-39835-A-9.wav', 15, 69],
    ],
    'a helicopter before a cat over rain': [
        ['Helicopter', '1-181071-A-40.wav', 0, 76],
        ['Rain', '1-21189-A-10.wav', 5, 63],
        ['Cat', '1-34094-A-5.wav', 5, 72],
        ['Frog', '1-17970-A-4.wav', 10, 70],
        ['Typing', '1-137-A-32.wav', 15, 66],
    ],
}

async function measureSession(samples, soundClassifier = undefined) {
    const harness = await createStartedEngine({ soundClassifier })
    await harness.feed(samples)
    return harness.engine.getSession()
}

async function createPart([, fileName, startSec, exposureDbA]) {
    const samples = readRecording('sounds', fileName)
    const { leqDbA, durationSec } = await measureSession(
        concatenateSignals(samples, new Float32Array(SAMPLE_RATE_HZ)),
    )
    const gainDb = exposureDbA - leqDbA - 10 * Math.log10(durationSec)
    return concatenateSignals(
        new Float32Array(Math.round(startSec * SAMPLE_RATE_HZ)),
        scaleSignal(samples, gainDb),
    )
}

function getTrueShares(parts) {
    const getEnergy = ([, , , exposureDbA]) => 10 ** (exposureDbA / 10)
    return rollup(
        parts,
        sourceParts =>
            (100 * sum(sourceParts, getEnergy)) / sum(parts, getEnergy),
        ([name]) => name,
    )
}

let soundClassifier

beforeAll(async () => {
    soundClassifier = await loadNodeClassifier()
})

describe.each(Object.entries(SCENES))('the scene with %s', (_name, parts) => {
    const trueShares = getTrueShares(parts)
    let measuredShares

    beforeAll(async () => {
        const scene = mixSignals(...(await Promise.all(parts.map(createPart))))
        const { noiseSources } = await measureSession(scene, soundClassifier)
        measuredShares = new Map(
            noiseSources.map(({ source, sharePercent }) => [
                typeof source === 'number' ? getCategory(source).name : source,
                sharePercent,
            ]),
        )
    })

    it('ranks the loudest source first', () => {
        const [loudestName] = greatest(
            trueShares,
            ([, sharePercent]) => sharePercent,
        )

        expect([...measuredShares.keys()][0]).toBe(loudestName)
    })

    it('has every share within 10 points of the true share', () => {
        for (const name of [...trueShares.keys(), ...measuredShares.keys()]) {
            const errorPoints =
                (measuredShares.get(name) ?? 0) - (trueShares.get(name) ?? 0)

            expect(Math.abs(errorPoints)).toBeLessThanOrEqual(10)
        }
    })
})
