import { useNavigation } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import LinkRow from '@tonefall/components/molecules/LinkRow'
import ListRow from '@tonefall/components/molecules/ListRow'
import LogoHeading from '@tonefall/components/molecules/LogoHeading'
import RowCard from '@tonefall/components/molecules/RowCard'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import React from 'react'
import { useTranslation } from 'react-i18next'

const ACCURACY_TOPICS = ['level', 'recognition', 'translation'] as const
const CREDITS = [
    { key: 'model', name: 'YAMNet', license: 'Apache 2.0' },
    { key: 'ontology', name: 'AudioSet ontology', license: 'CC BY-SA 4.0' },
    { key: 'font', name: 'Inter', license: 'SIL OFL 1.1' },
    { key: 'icons', name: 'Material Design Icons', license: 'Apache 2.0' },
] as const

const AboutScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const { appVersion } = useRuntime().services

    return (
        <ScreenLayout
            isScrollable
            title={t('about.title')}
            onBack={navigation.goBack}
        >
            <LogoHeading
                title={t('common.appName')}
                message={t('about.version', { version: appVersion })}
            />
            <SectionTitle title={t('about.privacy.title')} />
            <Card>
                <AppText>{t('about.privacy.promise')}</AppText>
            </Card>
            <SectionTitle title={t('about.accuracy.title')} />
            <RowCard>
                {ACCURACY_TOPICS.map(topic => (
                    <ListRow
                        key={topic}
                        title={t(`about.accuracy.${topic}.title`)}
                        description={t(`about.accuracy.${topic}.description`)}
                    />
                ))}
            </RowCard>
            <SectionTitle title={t('about.credits.title')} />
            <RowCard>
                {CREDITS.map(({ key, name, license }) => (
                    <ListRow
                        key={key}
                        title={name}
                        description={`${t(`about.credits.${key}`)} · ${license}`}
                    />
                ))}
                <LinkRow
                    title={t('about.licenses')}
                    onPress={() => navigation.navigate('Licenses')}
                />
            </RowCard>
        </ScreenLayout>
    )
}

export default AboutScreen
