import type { ArtImport } from '@tonefall/hooks/useArtImport'
import {
    MAX_IMAGE_MEGAPIXELS,
    MAX_IMAGE_SIZE_MB,
} from '@tonefall/utils/image-limits'
import React from 'react'
import { useTranslation } from 'react-i18next'

import ConfirmationDialog from './ConfirmationDialog'

interface ArtImportFailureDialogProps {
    artImport: ArtImport
}

const ArtImportFailureDialog: React.FC<ArtImportFailureDialogProps> = ({
    artImport: { status, failureReason, importImage, dismissFailure },
}) => {
    const { t } = useTranslation()

    return (
        <ConfirmationDialog
            isVisible={status === 'failed'}
            title={t('art.importFailedTitle')}
            message={t(`art.importErrors.${failureReason}`, {
                maxSizeMb: MAX_IMAGE_SIZE_MB,
                maxMegapixels: MAX_IMAGE_MEGAPIXELS,
            })}
            confirmLabel={t('art.chooseAnother')}
            onConfirm={importImage}
            onCancel={dismissFailure}
        />
    )
}

export default ArtImportFailureDialog
