import { type RefObject, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { View } from 'react-native'

import { useMessage } from './useMessage'
import { useRuntime } from './useRuntime'

interface ViewSharing {
    /** Attach it to an opaque view with `collapsable={false}`. */
    viewRef: RefObject<View | null>
    isSharing: boolean
    shareView: () => Promise<void>
}

/** Captures a view as an image and hands it to the share sheet. */
export function useViewSharing(): ViewSharing {
    const { t } = useTranslation()
    const { screenshotCapturer, shareSheet } = useRuntime().services
    const showMessage = useMessage()
    const viewRef = useRef<View>(null)
    const [isSharing, setIsSharing] = useState(false)

    const shareView = async (): Promise<void> => {
        if (!viewRef.current) {
            return
        }
        setIsSharing(true)
        try {
            const uri = await screenshotCapturer.captureView(viewRef.current)
            await shareSheet.shareFiles([{ uri, mimeType: 'image/png' }])
        } catch {
            showMessage(t('common.shareFailed'))
        } finally {
            setIsSharing(false)
        }
    }

    return { viewRef, isSharing, shareView }
}
