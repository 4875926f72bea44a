import { parseArgs } from 'node:util'

import { CALIBRATION_RANGE_DB } from '@tonefall/models/settings'
import {
    findCategoryByName,
    getSwitchedCategoryIds,
} from '@tonefall/utils/categories'

import { attachNegativeNumbers, parseNumberOption } from './number-option'

export const USAGE = `Usage: npm run -s analyze-audio -- [OPTION...] FILE.wav...
  --calibration-offset-db DB   from -20 to 20; default 0
  --sensitivity-gain-db DB     from full scale to pascals; default 0
  --disable-category NAME      with the categories beneath it; repeatable
  --room-test                  print the reverberation times of a recorded sweep
  --help                       print this text`

const SENSITIVITY_RANGE_DB = { min: -120, max: 120 }

interface AnalysisArguments {
    filePaths: string[]
    calibrationOffsetDb: number
    sensitivityGainDb: number
    disabledCategoryIds: number[]
    isRoomTest: boolean
    isHelp: boolean
}

function findSwitchedCategoryIds(name: string): readonly number[] {
    const category = findCategoryByName(name)
    if (!category) {
        throw new Error(`--disable-category has the unknown name "${name}"`)
    }
    return getSwitchedCategoryIds(category.id)
}

/** Throws an error with a printable message when `args` is invalid. */
export function parseAnalysisArguments(args: string[]): AnalysisArguments {
    const { values, positionals } = parseArgs({
        args: attachNegativeNumbers(args),
        allowPositionals: true,
        options: {
            'calibration-offset-db': { type: 'string', default: '0' },
            'sensitivity-gain-db': { type: 'string', default: '0' },
            'disable-category': { type: 'string', multiple: true, default: [] },
            'room-test': { type: 'boolean', default: false },
            help: { type: 'boolean', default: false },
        },
    })
    if (positionals.length === 0 && !values.help) {
        throw new Error(`No WAV file was given\n${USAGE}`)
    }
    return {
        filePaths: positionals,
        calibrationOffsetDb: parseNumberOption(
            'calibration-offset-db',
            values['calibration-offset-db'],
            CALIBRATION_RANGE_DB,
        ),
        sensitivityGainDb: parseNumberOption(
            'sensitivity-gain-db',
            values['sensitivity-gain-db'],
            SENSITIVITY_RANGE_DB,
        ),
        disabledCategoryIds: values['disable-category'].flatMap(
            findSwitchedCategoryIds,
        ),
        isRoomTest: values['room-test'],
        isHelp: values.help,
    }
}
