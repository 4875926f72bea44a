import type { AccessibilityActionEvent } from 'react-native'

/** The screen-reader actions of an element with the slider role. */
export const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export function getAdjustmentDirection({
    nativeEvent,
}: AccessibilityActionEvent): 1 | -1 {
    return nativeEvent.actionName === 'increment' ? 1 : -1
}
