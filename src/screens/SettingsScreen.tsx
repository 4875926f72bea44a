import { useNavigation } from '@react-navigation/native'
import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import LinkRow from '@tonefall/components/molecules/LinkRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import AppearanceSettings from '@tonefall/components/organisms/AppearanceSettings'
import DetectionSettings from '@tonefall/components/organisms/DetectionSettings'
import StorageSettings from '@tonefall/components/organisms/StorageSettings'
import ViewOrderSettings from '@tonefall/components/organisms/ViewOrderSettings'
import React from 'react'
import { useTranslation } from 'react-i18next'

const SettingsScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()

    return (
        <ScreenLayout
            isScrollable
            title={t('settings.title')}
            onBack={navigation.goBack}
        >
            <SectionTitle title={t('settings.detections.title')} />
            <DetectionSettings />
            <SectionTitle title={t('settings.views.title')} />
            <ViewOrderSettings />
            <SectionTitle title={t('settings.general')} />
            <AppearanceSettings />
            <StorageSettings />
            <RowCard>
                <LinkRow
                    title={t('whatsNew.title')}
                    onPress={() => navigation.navigate('WhatsNew')}
                />
                <LinkRow
                    title={t('about.title')}
                    onPress={() => navigation.navigate('About')}
                />
            </RowCard>
        </ScreenLayout>
    )
}

export default SettingsScreen
