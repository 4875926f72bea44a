import { PlaybackQueue } from '@tonefall/engine/playback-queue'
import type { AudioClip } from '@tonefall/types/playback'
import { HOP_SIZE } from '@tonefall/utils/audio-constants'

import { FakeAudioOutput } from '../test/fakes/fake-audio-output'

/** Plays a finite `clip` through the app's queue, and returns what `AudioOutput` received. */
export async function renderPlayback(clip: AudioClip): Promise<Float32Array> {
    const audioOutput = new FakeAudioOutput()
    await audioOutput.start()
    const queue = new PlaybackQueue(audioOutput)
    queue.playClip(clip)
    while (audioOutput.isOpen) {
        queue.refill()
        audioOutput.advance(HOP_SIZE)
    }
    return audioOutput.getPlayedSamples()
}
