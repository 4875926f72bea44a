import { useAnnouncement } from '@tonefall/hooks/useAnnouncement'
import React, { type ComponentProps } from 'react'

import AppText from './AppText'

interface AlertTextProps extends ComponentProps<typeof AppText> {
    children: string
}

/** A caption that screen readers speak when it appears or changes. */
const AlertText: React.FC<AlertTextProps> = textProps => {
    useAnnouncement(textProps.children)

    return (
        <AppText
            role="alert"
            aria-live="polite"
            variant="caption"
            {...textProps}
        />
    )
}

export default AlertText
