import type { SoundClassifier } from '@tonefall/types/services'
import { CATEGORIES, findCategoryByName } from '@tonefall/utils/categories'

/** Scores by the model's English category name; every other category scores 0. */
export type NamedScores = Record<string, number>

/** A classifier whose results are set by the caller and do not depend on the audio. */
export class ScriptedClassifier implements SoundClassifier {
    /** While set, `classify` rejects. */
    isFailing = false
    callCount = 0
    latestSamples: Float32Array | null = null
    private script: number[][] = []
    private scriptIndex = 0
    private resultGate: Promise<void> = Promise.resolve()

    constructor(script: NamedScores[] = [{}]) {
        this.setScript(script)
    }

    /** Every following call returns `scores`. */
    setScores(scores: NamedScores): void {
        this.setScript([scores])
    }

    /** The following calls return one entry of `script` each, in a loop. */
    setScript(script: NamedScores[]): void {
        this.script = script.map(createScores)
        this.scriptIndex = 0
    }

    /** Keeps the following calls pending until the returned function is called. */
    deferResults(): () => void {
        let resolveGate: () => void
        this.resultGate = new Promise(resolve => (resolveGate = resolve))
        return () => resolveGate()
    }

    async classify(samples: Float32Array): Promise<number[]> {
        this.callCount++
        this.latestSamples = samples
        const scores = this.script[this.scriptIndex++ % this.script.length]
        await this.resultGate
        if (this.isFailing) {
            throw new Error('classify failed because isFailing is set')
        }
        return scores
    }
}

export function createScores(namedScores: NamedScores): number[] {
    const scores = CATEGORIES.map(() => 0)
    for (const [name, score] of Object.entries(namedScores)) {
        const category = findCategoryByName(name)
        if (!category) {
            throw new Error(`namedScores has the unknown category "${name}"`)
        }
        scores[category.id] = score
    }
    return scores
}
