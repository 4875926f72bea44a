import { useNavigation } from '@react-navigation/native'
import IconAction from '@tonefall/components/atoms/IconAction'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import SettingsAction from '@tonefall/components/molecules/SettingsAction'
import UnderlinedTabView from '@tonefall/components/molecules/UnderlinedTabView'
import DetectionLog from '@tonefall/components/organisms/DetectionLog'
import LogMenu from '@tonefall/components/organisms/LogMenu'
import SessionList from '@tonefall/components/organisms/SessionList'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'

const LOG_TABS = ['detections', 'sessions'] as const

const LogScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const [selectedTab, setSelectedTab] =
        useState<(typeof LOG_TABS)[number]>('detections')
    const isDetectionsTab = selectedTab === 'detections'

    return (
        <ScreenLayout
            title={t('log.title')}
            actions={
                <>
                    <IconAction
                        icon="filter-variant"
                        label={t('filter.title')}
                        onPress={() => navigation.navigate('SoundFilter')}
                    />
                    <IconAction
                        icon="export-variant"
                        label={t('log.export')}
                        onPress={() =>
                            navigation.navigate('Export', {
                                kind: isDetectionsTab ? 'detections' : 'spl',
                            })
                        }
                    />
                    {isDetectionsTab ? <LogMenu /> : <SettingsAction />}
                </>
            }
        >
            <UnderlinedTabView
                tabs={LOG_TABS.map(key => ({
                    key,
                    title: t(`log.tabs.${key}`),
                }))}
                selectedKey={selectedTab}
                onSelect={setSelectedTab}
                isSwipeEnabled={false}
                renderPage={(key, isVisible) =>
                    key === 'detections' ? (
                        <DetectionLog isVisible={isVisible} />
                    ) : (
                        <SessionList />
                    )
                }
            />
        </ScreenLayout>
    )
}

export default LogScreen
