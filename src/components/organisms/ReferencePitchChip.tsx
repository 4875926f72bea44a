import OutlinedChip from '@tonefall/components/atoms/OutlinedChip'
import { useFormatters } from '@tonefall/hooks/useFormatters'
import { useSetting } from '@tonefall/hooks/useSetting'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ReferencePitchDialog from './ReferencePitchDialog'

const ReferencePitchChip: React.FC = () => {
    const { t } = useTranslation()
    const { formatTrimmedNumber } = useFormatters()
    const [a4Hz] = useSetting('a4Hz')
    const [isDialogOpen, setIsDialogOpen] = useState(false)
    const frequency = formatTrimmedNumber(a4Hz)
    const label = `A4 = ${frequency} Hz`

    return (
        <>
            <OutlinedChip
                label={label}
                accessibilityLabel={t('tuner.referencePitch.label', {
                    frequency,
                })}
                trailingIcon="menu-down"
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <ReferencePitchDialog onClose={() => setIsDialogOpen(false)} />
            )}
        </>
    )
}

export default React.memo(ReferencePitchChip)
