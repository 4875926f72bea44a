import { useNavigation } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import IconAction from '@tonefall/components/atoms/IconAction'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import VolumeWarningDialog from '@tonefall/components/molecules/VolumeWarningDialog'
import RoomTestFailure from '@tonefall/components/organisms/RoomTestFailure'
import RoomTestInstructions from '@tonefall/components/organisms/RoomTestInstructions'
import RoomTestProgress from '@tonefall/components/organisms/RoomTestProgress'
import RoomTestResults from '@tonefall/components/organisms/RoomTestResults'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useMessage } from '@tonefall/hooks/useMessage'
import { useRoomTest } from '@tonefall/hooks/useRoomTest'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useVolumeWarning } from '@tonefall/hooks/useVolumeWarning'
import { shareCsvTables } from '@tonefall/services/data/csv-file'
import { createRoomTestTables } from '@tonefall/services/data/room-test-export'
import { selectRoomTests } from '@tonefall/store/reducers/room-tests'
import React, { type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

const RoomTestScreen: React.FC = () => {
    const { t } = useTranslation()
    const navigation = useNavigation()
    const { services } = useRuntime()
    const showMessage = useMessage()
    const results = useAppSelector(selectRoomTests)
    const { state, startTest, cancelTest } = useRoomTest()
    const volumeWarning = useVolumeWarning(startTest)
    const hasResults = results.length > 0
    const isRunning = 'progress' in state
    const hasFailed = state.status === 'failed'

    const exportResults = (): void => {
        shareCsvTables(services, createRoomTestTables(results)).catch(() =>
            showMessage(t('roomTest.exportFailed')),
        )
    }

    const renderContent = (): ReactNode => {
        if (isRunning) {
            return <RoomTestProgress {...state} />
        }
        if (hasFailed) {
            return (
                <RoomTestFailure
                    reason={state.reason}
                    onShowLastResult={hasResults ? cancelTest : undefined}
                />
            )
        }
        const microphoneNote = (
            <AppText variant="caption" color="mutedText">
                {t('roomTest.microphoneNote')}
            </AppText>
        )
        return hasResults ? (
            <>
                <RoomTestResults latest={results[0]} previous={results[1]} />
                {microphoneNote}
                <RoomTestInstructions hasIntroduction={false} />
            </>
        ) : (
            <>
                <RoomTestInstructions hasIntroduction />
                {microphoneNote}
            </>
        )
    }

    const startLabel = hasResults
        ? t('roomTest.startAgain')
        : t('roomTest.start')

    return (
        <ScreenLayout
            title={t('roomTest.title')}
            onBack={() => navigation.goBack()}
            actions={
                hasResults &&
                !isRunning &&
                !hasFailed && (
                    <IconAction
                        icon="export-variant"
                        label={t('roomTest.export')}
                        onPress={exportResults}
                    />
                )
            }
            isScrollable={!hasFailed}
            footer={
                isRunning ? (
                    <OutlinedButton
                        label={t('common.cancel')}
                        onPress={cancelTest}
                        style={styles.button}
                    />
                ) : (
                    <FilledButton
                        icon="play"
                        label={hasFailed ? t('common.retry') : startLabel}
                        onPress={volumeWarning.requestPlayback}
                        style={styles.button}
                    />
                )
            }
        >
            {renderContent()}
            <VolumeWarningDialog {...volumeWarning.dialogProps} />
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    button: { flex: 1 },
})

export default RoomTestScreen
