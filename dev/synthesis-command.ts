import { parseArgs } from 'node:util'

import { createRoomTestClip } from '@tonefall/dsp/room-test/sweep'
import { createToneClip } from '@tonefall/dsp/tone-clip'
import {
    DEFAULT_TONE,
    SWEEP_DURATION_RANGE_SEC,
    type Tone,
    TONE_FREQUENCY_RANGE_HZ,
    WAVEFORMS,
} from '@tonefall/models/tone'
import type { AudioClip } from '@tonefall/types/playback'
import { SAMPLE_RATE_HZ } from '@tonefall/utils/audio-constants'
import { FREQUENCY_PRESETS } from '@tonefall/utils/frequency-presets'

import { attachNegativeNumbers, parseNumberOption } from './number-option'
import { renderPlayback } from './render-playback'
import { writeWavFile } from './wav-file'

const DURATION_RANGE_SEC = { min: 0.05, max: 600 }
const VOLUME_RANGE_PERCENT = { min: 0, max: 100 }

const USAGE = `Usage: npm run -s synthesize-audio -- --output-file FILE.wav SOURCE

Writes what the app would play, as a 48 kHz float WAV file. SOURCE is one of:

  --waveform ${WAVEFORMS.join('|')}
      --frequency-hz HZ         default ${DEFAULT_TONE.freqHz}
      --sweep-start-hz HZ       default ${DEFAULT_TONE.sweepStartHz}
      --sweep-end-hz HZ         default ${DEFAULT_TONE.sweepEndHz}
      --duration-sec SEC        default ${DEFAULT_TONE.sweepSec}
      --volume-percent PERCENT  default ${DEFAULT_TONE.volume}
  --image-file FILE
      --preset ${FREQUENCY_PRESETS.join('|')}  default full
  --room-test`

const OPTIONS = {
    'output-file': { type: 'string' },
    waveform: { type: 'string' },
    'frequency-hz': { type: 'string' },
    'sweep-start-hz': { type: 'string' },
    'sweep-end-hz': { type: 'string' },
    'duration-sec': { type: 'string' },
    'volume-percent': { type: 'string' },
    'image-file': { type: 'string' },
    preset: { type: 'string' },
    'room-test': { type: 'boolean' },
    help: { type: 'boolean' },
} as const

type OptionName = keyof typeof OPTIONS
type OptionValues = ReturnType<
    typeof parseArgs<{ options: typeof OPTIONS }>
>['values']

/** The options that go with each source option. */
const SOURCE_OPTIONS: Record<
    'waveform' | 'image-file' | 'room-test',
    OptionName[]
> = {
    waveform: [
        'frequency-hz',
        'sweep-start-hz',
        'sweep-end-hz',
        'duration-sec',
        'volume-percent',
    ],
    'image-file': ['preset'],
    'room-test': [],
}

/** Runs `synthesize-audio`. Rejects with a printable message for invalid `args`. */
export async function runSynthesisCommand(args: string[]): Promise<void> {
    const { values } = parseArgs({
        args: attachNegativeNumbers(args),
        options: OPTIONS,
    })
    if (values.help) {
        console.log(USAGE)
        return
    }
    if (!values['output-file']) {
        throw new Error(`--output-file is required.\n\n${USAGE}`)
    }
    const clip = await createClip(values)
    writeWavFile(values['output-file'], await renderPlayback(clip))
}

async function createClip(values: OptionValues): Promise<AudioClip> {
    const sourceName = values['room-test']
        ? 'room-test'
        : values['image-file'] === undefined
          ? 'waveform'
          : 'image-file'
    const allowedNames: string[] = [
        'output-file',
        sourceName,
        ...SOURCE_OPTIONS[sourceName],
    ]
    const conflictingName = Object.keys(values).find(
        name => !allowedNames.includes(name),
    )
    if (conflictingName) {
        throw new Error(
            `--${conflictingName} does not apply to --${sourceName}.`,
        )
    }

    if (values['room-test']) {
        return createRoomTestClip()
    }
    if (values['image-file'] !== undefined) {
        const preset = parseChoice(
            'preset',
            values.preset ?? 'full',
            FREQUENCY_PRESETS,
        )
        // Loading Skia takes longer than synthesizing a tone.
        const { loadArtClip } = await import('./art-file')
        return loadArtClip(values['image-file'], preset)
    }
    return createFiniteToneClip(values)
}

function createFiniteToneClip(values: OptionValues): AudioClip {
    const waveform = parseChoice(
        'waveform',
        values.waveform ?? DEFAULT_TONE.waveform,
        WAVEFORMS,
    )
    const durationRangeSec =
        waveform === 'sweep' ? SWEEP_DURATION_RANGE_SEC : DURATION_RANGE_SEC
    const durationSec =
        readNumberOption(values, 'duration-sec', durationRangeSec) ??
        DEFAULT_TONE.sweepSec
    const tone: Tone = {
        waveform,
        freqHz:
            readNumberOption(values, 'frequency-hz', TONE_FREQUENCY_RANGE_HZ) ??
            DEFAULT_TONE.freqHz,
        sweepStartHz:
            readNumberOption(
                values,
                'sweep-start-hz',
                TONE_FREQUENCY_RANGE_HZ,
            ) ?? DEFAULT_TONE.sweepStartHz,
        sweepEndHz:
            readNumberOption(values, 'sweep-end-hz', TONE_FREQUENCY_RANGE_HZ) ??
            DEFAULT_TONE.sweepEndHz,
        sweepSec: durationSec,
        volume:
            readNumberOption(values, 'volume-percent', VOLUME_RANGE_PERCENT) ??
            DEFAULT_TONE.volume,
    }
    return {
        ...createToneClip({ tone, originSampleIndex: 0, startPhaseCycles: 0 }),
        sampleCount: Math.round(durationSec * SAMPLE_RATE_HZ),
    }
}

function parseChoice<Choice extends string>(
    name: OptionName,
    text: string,
    choices: readonly Choice[],
): Choice {
    const choice = choices.find(candidate => candidate === text)
    if (!choice) {
        throw new Error(
            `--${name} must be one of ${choices.join(', ')}; received "${text}".`,
        )
    }
    return choice
}

/** Null when the option is absent. */
function readNumberOption(
    values: OptionValues,
    name: OptionName,
    range: { min: number; max: number },
): number | null {
    const text = values[name]
    return typeof text === 'string'
        ? parseNumberOption(name, text, range)
        : null
}
