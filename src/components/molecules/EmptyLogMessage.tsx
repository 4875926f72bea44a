import { useNavigation } from '@react-navigation/native'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import React, { type ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'

import StatusMessage from './StatusMessage'

type EmptyLogMessageProps = Omit<
    ComponentProps<typeof StatusMessage>,
    'children'
>

/** The empty state of a Log tab, with a button that opens the Analyzer. */
const EmptyLogMessage: React.FC<EmptyLogMessageProps> = props => {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <StatusMessage {...props}>
            <FilledButton
                label={t('log.empty.action')}
                onPress={() =>
                    navigation.navigate('Tabs', { screen: 'Analyzer' })
                }
            />
        </StatusMessage>
    )
}

export default EmptyLogMessage
