import { useIsFocused } from '@react-navigation/native'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import SettingsAction from '@tonefall/components/molecules/SettingsAction'
import UnderlinedTabView from '@tonefall/components/molecules/UnderlinedTabView'
import MonoTuner from '@tonefall/components/organisms/MonoTuner'
import PolyTuner from '@tonefall/components/organisms/PolyTuner'
import { useCaptureRequest } from '@tonefall/hooks/useCaptureRequest'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'

const TUNER_MODES = ['mono', 'poly'] as const

const TunerScreen: React.FC = () => {
    const { t } = useTranslation()
    const [mode, setMode] = useState<(typeof TUNER_MODES)[number]>('mono')
    useCaptureRequest(useIsFocused())

    return (
        <ScreenLayout
            title={t('common.tabs.Tuner')}
            actions={<SettingsAction />}
        >
            <UnderlinedTabView
                tabs={TUNER_MODES.map(key => ({
                    key,
                    title: t(`tuner.modes.${key}`),
                }))}
                selectedKey={mode}
                onSelect={setMode}
                renderPage={(key, isVisible) =>
                    key === 'mono' ? (
                        <MonoTuner isVisible={isVisible} />
                    ) : (
                        <PolyTuner isVisible={isVisible} />
                    )
                }
            />
        </ScreenLayout>
    )
}

export default TunerScreen
