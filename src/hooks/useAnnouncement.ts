import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Makes VoiceOver speak `text` whenever it changes. It complements `aria-live`, which only Android supports. */
export function useAnnouncement(text: string | null): void {
    useEffect(() => {
        if (text !== null && Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(text)
        }
    }, [text])
}
