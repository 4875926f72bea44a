import IntroductionLayout from '@tonefall/components/organisms/IntroductionLayout'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useSetting } from '@tonefall/hooks/useSetting'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'

const POINTS = [
    { key: 'private', icon: 'shield-lock-outline' },
    { key: 'foreground', icon: 'microphone-outline' },
    { key: 'offline', icon: 'airplane' },
] as const

/** The first run: explains the microphone, then asks for it. */
const WelcomeScreen: React.FC = () => {
    const { t } = useTranslation()
    const { microphonePermission } = useRuntime().services
    const [, setHasRequestedMicrophone] = useSetting('hasRequestedMicrophone')
    const [isRequesting, setIsRequesting] = useState(false)

    const requestPermission = async (): Promise<void> => {
        setIsRequesting(true)
        try {
            await microphonePermission.request()
        } finally {
            // The Analyzer then starts, or shows the blocked state.
            setHasRequestedMicrophone(true)
        }
    }

    return (
        <IntroductionLayout
            title={t('permission.title')}
            message={t('permission.message')}
            points={POINTS.map(({ key, icon }) => ({
                icon,
                title: t(`permission.points.${key}.title`),
                description: t(`permission.points.${key}.description`),
            }))}
            buttonLabel={t('permission.continue')}
            isBusy={isRequesting}
            onContinue={requestPermission}
        />
    )
}

export default WelcomeScreen
