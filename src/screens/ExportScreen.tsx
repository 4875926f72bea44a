import { zodResolver } from '@hookform/resolvers/zod'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import SectionTitle from '@tonefall/components/atoms/SectionTitle'
import CsvPreview from '@tonefall/components/molecules/CsvPreview'
import ScreenLayout from '@tonefall/components/molecules/ScreenLayout'
import ExportFooter from '@tonefall/components/organisms/ExportFooter'
import ExportKindTiles from '@tonefall/components/organisms/ExportKindTiles'
import ExportPeriodCard, {
    type ExportedSession,
} from '@tonefall/components/organisms/ExportPeriodCard'
import ExportSpectrumCard from '@tonefall/components/organisms/ExportSpectrumCard'
import { useAppSelector } from '@tonefall/hooks/useAppSelector'
import { useExportPlan } from '@tonefall/hooks/useExportPlan'
import { useSetting } from '@tonefall/hooks/useSetting'
import { type ExportForm, exportFormSchema } from '@tonefall/models/export-form'
import {
    getDaysPeriod,
    getSessionPeriod,
} from '@tonefall/services/data/export-period'
import type { ExportRequest } from '@tonefall/services/data/export-plan'
import { selectSessions } from '@tonefall/store/reducers/sessions'
import type { RootStackParamList } from '@tonefall/types/navigation'
import dayjs from 'dayjs'
import React, { useMemo } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'

const DEFAULT_DAY_COUNT = 7

type ExportScreenProps = NativeStackScreenProps<RootStackParamList, 'Export'>

/** The session with `sessionId`, or the running one, without the figures that change while it runs. */
function useExportedSession(
    sessionId: string | undefined,
): ExportedSession | undefined {
    return useAppSelector(state => {
        const session = selectSessions(state).find(({ id, endedAt }) =>
            sessionId === undefined ? endedAt === null : id === sessionId,
        )
        return (
            session && {
                id: session.id,
                name: session.name,
                startedAt: session.startedAt,
                endedAt: session.endedAt,
            }
        )
    }, shallowEqual)
}

/** Null while the form is invalid. */
function createRequest(
    values: unknown,
    session: ExportedSession | undefined,
): ExportRequest | null {
    const form = exportFormSchema.safeParse(values).data
    if (!form) {
        return null
    }
    const period =
        form.scope === 'session' && session
            ? getSessionPeriod(session)
            : getDaysPeriod(form.firstDay, form.lastDay)
    return { ...form, period }
}

const ExportScreen: React.FC<ExportScreenProps> = ({ navigation, route }) => {
    const { t } = useTranslation()
    const [preset] = useSetting('preset')
    const session = useExportedSession(route.params?.sessionId)
    // The Log, which lists every day, passes a kind without a session.
    const isLogExport = route.params?.kind && !route.params.sessionId
    const { control } = useForm<ExportForm>({
        mode: 'onChange',
        resolver: zodResolver(exportFormSchema),
        defaultValues: {
            kind: route.params?.kind ?? 'spl',
            scope: session && !isLogExport ? 'session' : 'days',
            firstDay: dayjs()
                .subtract(DEFAULT_DAY_COUNT - 1, 'day')
                .toDate(),
            lastDay: new Date(),
            preset,
            intervalSec: 1,
        },
    })
    const values = useWatch({ control })
    const request = useMemo(
        () => createRequest(values, session),
        [values, session],
    )
    const kind = useWatch({ control, name: 'kind' })
    const [planState, refreshPlan] = useExportPlan(request)
    const plan = planState.status === 'ready' ? planState.plan : null

    return (
        <ScreenLayout
            isScrollable
            title={t('export.title')}
            onBack={navigation.goBack}
            footer={
                <ExportFooter
                    kind={kind}
                    planState={planState}
                    onRefresh={refreshPlan}
                />
            }
        >
            <SectionTitle title={t('export.data')} />
            <ExportKindTiles control={control} />
            <SectionTitle title={t('export.period.title')} />
            <ExportPeriodCard control={control} session={session} />
            {kind === 'spectrum' && (
                <>
                    <SectionTitle title={t('export.spectrum.title')} />
                    <ExportSpectrumCard control={control} />
                </>
            )}
            {plan !== null && plan.firstRows.length > 0 && (
                <>
                    <SectionTitle title={t('export.preview')} />
                    <CsvPreview
                        header={plan.source.header}
                        rows={plan.firstRows}
                    />
                </>
            )}
        </ScreenLayout>
    )
}

export default ExportScreen
