import type { AccessibilityActionEvent } from 'react-native'

/**
 * The screen-reader actions of an element with `accessibilityRole="adjustable"`.
 * React Native maps `role="slider"` to no iOS trait, so VoiceOver cannot adjust such an element.
 */
export const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

export function getAdjustmentDirection({
    nativeEvent,
}: AccessibilityActionEvent): 1 | -1 {
    return nativeEvent.actionName === 'increment' ? 1 : -1
}
