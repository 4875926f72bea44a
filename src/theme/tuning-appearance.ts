import type { TuningStatus } from '@tonefall/utils/tuning'

import type { ColorToken } from './colors'

/** An arrow points the way to turn the pitch. */
export const TUNING_APPEARANCES = {
    flat: { color: 'accent', icon: 'arrow-up' },
    inTune: { color: 'success', icon: 'check' },
    sharp: { color: 'accent', icon: 'arrow-down' },
} as const satisfies Record<TuningStatus, { color: ColorToken; icon: string }>
