import type { Haptics } from '@tonefall/types/services'
import type * as HapticFeedback from 'react-native-haptic-feedback'

const EFFECT_BY_FEEDBACK = {
    selection: 'selection',
    success: 'notificationSuccess',
} as const

export function createHaptics(trigger: typeof HapticFeedback.trigger): Haptics {
    return { trigger: feedback => trigger(EFFECT_BY_FEEDBACK[feedback]) }
}
