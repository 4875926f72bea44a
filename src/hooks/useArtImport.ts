import type { ArtImage } from '@tonefall/models/art-image'
import {
    type ArtImportFailureReason,
    importArtImage,
} from '@tonefall/services/data/art-import'
import { saveArtImage } from '@tonefall/store/reducers/art-images'
import { useState } from 'react'

import { useAppDispatch } from './useAppDispatch'
import { useRuntime } from './useRuntime'

export interface ArtImport {
    status: 'idle' | 'importing' | 'failed'
    /** The latest failure; it outlasts `failed`, while its dialog fades out. */
    failureReason: ArtImportFailureReason
    importImage: () => void
    dismissFailure: () => void
}

export function useArtImport(onImported: (image: ArtImage) => void): ArtImport {
    const { services } = useRuntime()
    const dispatch = useAppDispatch()
    const [status, setStatus] = useState<ArtImport['status']>('idle')
    const [failureReason, setFailureReason] =
        useState<ArtImportFailureReason>('unreadableImage')

    const importImage = async (): Promise<void> => {
        if (status === 'importing') {
            return
        }
        setStatus('importing')
        const result = await importArtImage(services.imagePicker)
        if (result.status === 'failed') {
            setFailureReason(result.reason)
            setStatus('failed')
            return
        }
        if (result.status === 'imported') {
            dispatch(saveArtImage(result.image))
            onImported(result.image)
        }
        setStatus('idle')
    }

    return {
        status,
        failureReason,
        importImage,
        dismissFailure: () => setStatus('idle'),
    }
}
