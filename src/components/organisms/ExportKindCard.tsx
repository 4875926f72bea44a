import type { IconName } from '@tonefall/components/atoms/Icon'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import OptionRow from '@tonefall/components/molecules/OptionRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import {
    EXPORT_KINDS,
    type ExportForm,
    type ExportKind,
} from '@tonefall/models/export-form'
import React from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

const ICONS: Record<ExportKind, IconName> = {
    spl: 'chart-line',
    spectrum: 'equalizer',
    detections: 'ear-hearing',
}

interface ExportKindCardProps {
    control: Control<ExportForm>
}

const ExportKindCard: React.FC<ExportKindCardProps> = ({ control }) => {
    const { t } = useTranslation()
    const { field } = useController({ control, name: 'kind' })

    return (
        <RowCard>
            {EXPORT_KINDS.map(kind => (
                <OptionRow
                    key={kind}
                    label={t(`export.kinds.${kind}.name`)}
                    description={t(`export.kinds.${kind}.description`)}
                    preview={<IconBadge icon={ICONS[kind]} />}
                    isSelected={kind === field.value}
                    onPress={() => field.onChange(kind)}
                />
            ))}
        </RowCard>
    )
}

export default ExportKindCard
