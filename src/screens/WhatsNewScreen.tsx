import { useNavigation } from '@react-navigation/native'
import IntroductionLayout from '@tonefall/components/organisms/IntroductionLayout'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React from 'react'
import { useTranslation } from 'react-i18next'

/** The highlights of the installed version. */
const HIGHLIGHTS = [
    { key: 'views', icon: 'waveform' },
    { key: 'recognition', icon: 'bird' },
    { key: 'sessions', icon: 'chart-areaspline' },
    { key: 'tuner', icon: 'guitar-pick-outline' },
    { key: 'playback', icon: 'sine-wave' },
] as const

const WhatsNewScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const { appVersion } = useRuntime().services

    return (
        <IntroductionLayout
            title={t('whatsNew.title')}
            message={t('about.version', { version: appVersion })}
            points={HIGHLIGHTS.map(({ key, icon }) => ({
                icon,
                title: t(`whatsNew.highlights.${key}.title`),
                description: t(`whatsNew.highlights.${key}.description`),
            }))}
            buttonLabel={t('common.done')}
            onContinue={navigation.goBack}
        />
    )
}

export default WhatsNewScreen
