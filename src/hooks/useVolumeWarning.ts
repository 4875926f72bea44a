import type { VolumeWarningDialogProps } from '@tonefall/components/molecules/VolumeWarningDialog'
import {
    selectIsVolumeWarningSuppressed,
    suppressVolumeWarning,
} from '@tonefall/store/reducers/volume-warning'
import { useState } from 'react'

import { useAppDispatch } from './useAppDispatch'
import { useAppSelector } from './useAppSelector'

interface VolumeWarning {
    /** Opens the warning, or starts the playback at once when the user suppressed it. */
    requestPlayback: () => void
    dialogProps: VolumeWarningDialogProps
}

export function useVolumeWarning(startPlayback: () => void): VolumeWarning {
    const dispatch = useAppDispatch()
    const isSuppressed = useAppSelector(selectIsVolumeWarningSuppressed)
    const [isVisible, setIsVisible] = useState(false)
    const [isSuppressionChecked, setIsSuppressionChecked] = useState(false)

    const openDialog = (): void => {
        setIsSuppressionChecked(false)
        setIsVisible(true)
    }

    const confirmPlayback = (): void => {
        if (isSuppressionChecked) {
            dispatch(suppressVolumeWarning())
        }
        setIsVisible(false)
        startPlayback()
    }

    return {
        requestPlayback: isSuppressed ? () => startPlayback() : openDialog,
        dialogProps: {
            isVisible,
            isSuppressionChecked,
            onSuppressionChange: setIsSuppressionChecked,
            onConfirm: confirmPlayback,
            onCancel: () => setIsVisible(false),
        },
    }
}
