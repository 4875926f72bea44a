import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import IconBadge from '@tonefall/components/atoms/IconBadge'
import RoomIllustration from '@tonefall/components/atoms/RoomIllustration'
import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import ListRow from '@tonefall/components/molecules/ListRow'
import RowCard from '@tonefall/components/molecules/RowCard'
import { ROOM_TEST_DURATION_SEC } from '@tonefall/dsp/room-test/sweep'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

const STEPS = [
    { name: 'speaker', icon: 'speaker' },
    { name: 'position', icon: 'cellphone' },
    { name: 'volume', icon: 'volume-high' },
] as const

interface RoomTestInstructionsProps {
    hasIntroduction: boolean
}

const RoomTestInstructions: React.FC<RoomTestInstructionsProps> = ({
    hasIntroduction,
}) => {
    const { t } = useTranslation()

    return (
        <>
            {hasIntroduction ? (
                <Card style={styles.introduction}>
                    <RoomIllustration />
                    <AppText role="heading" variant="sectionTitle">
                        {t('roomTest.intro.title')}
                    </AppText>
                    <AppText variant="caption" color="mutedText">
                        {t('roomTest.intro.message', {
                            seconds: Math.ceil(ROOM_TEST_DURATION_SEC),
                        })}
                    </AppText>
                </Card>
            ) : (
                <SectionTitle title={t('roomTest.steps.title')} />
            )}
            <RowCard>
                {STEPS.map(({ name, icon }) => (
                    <ListRow
                        key={name}
                        leading={<IconBadge icon={icon} />}
                        title={t(`roomTest.steps.${name}.title`)}
                        description={t(`roomTest.steps.${name}.description`)}
                    />
                ))}
            </RowCard>
        </>
    )
}

const styles = StyleSheet.create({
    introduction: { gap: spacing.xs },
})

export default RoomTestInstructions
