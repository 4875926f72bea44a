import { useNavigation } from '@react-navigation/native'
import IconAction from '@tonefall/components/atoms/IconAction'
import React from 'react'
import { useTranslation } from 'react-i18next'

const SettingsAction: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <IconAction
            icon="cog-outline"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
        />
    )
}

export default SettingsAction
