import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import FilledButton from '@tonefall/components/atoms/FilledButton'
import FractionBar from '@tonefall/components/atoms/FractionBar'
import IconAction from '@tonefall/components/atoms/IconAction'
import LoadingIndicator from '@tonefall/components/atoms/LoadingIndicator'
import OutlinedButton from '@tonefall/components/atoms/OutlinedButton'
import ConfirmationDialog from '@tonefall/components/molecules/ConfirmationDialog'
import NoticeBanner from '@tonefall/components/molecules/NoticeBanner'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import SessionReportView from '@tonefall/components/organisms/SessionReportView'
import SessionTextDialog from '@tonefall/components/organisms/SessionTextDialog'
import { useAppDispatch } from '@tonefall/hooks/useAppDispatch'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useSessionReport } from '@tonefall/hooks/useSessionReport'
import { useTheme } from '@tonefall/hooks/useTheme'
import { useViewSharing } from '@tonefall/hooks/useViewSharing'
import {
    editSession,
    removeSession,
    selectSessionById,
} from '@tonefall/store/reducers/sessions'
import { spacing } from '@tonefall/theme/metrics'
import type { RootStackParamList } from '@tonefall/types/navigation'
import React, { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

type SessionScreenProps = NativeStackScreenProps<RootStackParamList, 'Session'>

const SessionScreen: React.FC<SessionScreenProps> = ({ navigation, route }) => {
    const { sessionId } = route.params
    const { t } = useTranslation()
    const { colors } = useTheme()
    const dispatch = useAppDispatch()
    const name = useAppSelector(
        state => selectSessionById(state, sessionId)?.name ?? '',
    )
    const note = useAppSelector(
        state => selectSessionById(state, sessionId)?.note ?? '',
    )
    const { state, reloadReport } = useSessionReport(sessionId)
    const { viewRef, isSharing, shareView } = useViewSharing()
    const [openDialog, setOpenDialog] = useState<'edit' | 'delete' | null>(null)
    const closeDialog = (): void => setOpenDialog(null)

    const deleteSession = (): void => {
        closeDialog()
        navigation.goBack()
        dispatch(removeSession(sessionId))
    }

    return (
        <ScreenLayout
            isScrollable
            title={t('session.title')}
            onBack={navigation.goBack}
            actions={
                <>
                    <IconAction
                        icon="pencil-outline"
                        label={t('session.edit.title')}
                        onPress={() => setOpenDialog('edit')}
                    />
                    <IconAction
                        icon="trash-can-outline"
                        label={t('session.delete.action')}
                        onPress={() => setOpenDialog('delete')}
                    />
                </>
            }
            footer={
                <>
                    <OutlinedButton
                        label={t('session.exportCsv')}
                        onPress={() =>
                            navigation.navigate('Export', {
                                sessionId,
                                kind: 'spl',
                            })
                        }
                        style={styles.button}
                    />
                    <FilledButton
                        label={t('session.shareImage')}
                        isDisabled={state.status !== 'loaded'}
                        isLoading={isSharing}
                        onPress={shareView}
                        style={styles.button}
                    />
                </>
            }
        >
            {state.status === 'loading' && (
                <>
                    <FractionBar fraction={state.progress} />
                    <LoadingIndicator />
                </>
            )}
            {state.status === 'failed' && (
                <NoticeBanner
                    isError
                    icon="alert-circle-outline"
                    message={t('session.loadFailed')}
                    action={{ label: t('common.retry'), onPress: reloadReport }}
                />
            )}
            {state.status === 'loaded' && (
                <>
                    {state.report.session.endedAt === null && (
                        <NoticeBanner
                            icon="microphone-outline"
                            message={t('session.stillRunning')}
                            action={{
                                label: t('session.refresh'),
                                onPress: reloadReport,
                            }}
                        />
                    )}
                    <View
                        ref={viewRef}
                        collapsable={false}
                        style={[
                            styles.sharedImage,
                            { backgroundColor: colors.background },
                        ]}
                    >
                        <SessionReportView
                            report={state.report}
                            name={name}
                            note={note}
                        />
                    </View>
                </>
            )}
            {openDialog === 'edit' && (
                <SessionTextDialog
                    text={{ name, note }}
                    onSave={changes => {
                        dispatch(editSession({ id: sessionId, changes }))
                        closeDialog()
                    }}
                    onCancel={closeDialog}
                />
            )}
            <ConfirmationDialog
                isDestructive
                isVisible={openDialog === 'delete'}
                title={t('session.delete.title')}
                message={t('session.delete.message')}
                confirmLabel={t('common.delete')}
                onConfirm={deleteSession}
                onCancel={closeDialog}
            />
        </ScreenLayout>
    )
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, flexShrink: 1, minWidth: 136 },
    // The padding frames the shared image; the negative margin cancels it on screen.
    sharedImage: {
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        marginHorizontal: -spacing.lg,
        marginVertical: -spacing.xs,
    },
})

export default SessionScreen
