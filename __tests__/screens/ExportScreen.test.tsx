import { fireEvent, screen } from '@testing-library/react-native'
import { createI18n } from '@tonefall/i18n/i18n'
import {
    formatFileName,
    FRAME_SIZE_BYTES,
} from '@tonefall/services/local/spectrum-frame-format'
import dayjs from 'dayjs'
import { DatePickerModal } from 'react-native-paper-dates'

import {
    feedAudio,
    launchApp,
    pressButton,
    pressControl,
    pressTab,
    settleApp,
} from '../../test/app-harness'
import { readSharedCsv } from '../../test/export-harness'
import { detectionFactory } from '../../test/factories/detection-factory'
import {
    buildSplSamples,
    sessionFactory,
} from '../../test/factories/session-factory'
import { createSine } from '../../test/signals/basic-signals'

const CHIRP_CATEGORY_ID = 108
/** The cheapest view to render while audio is fed. */
const SETTINGS = { enabledViews: ['meter'] }

const getDaysAgo = dayCount => dayjs().subtract(dayCount, 'day').hour(12)
const getExportButton = () => screen.getByRole('button', { name: 'Export CSV' })

function buildSessionData(durationSec) {
    const session = sessionFactory.build({
        startedAt: getDaysAgo(1).toISOString(),
        durationSec,
    })
    return { sessions: [session], splSamples: buildSplSamples(session) }
}

async function openExport(storedData = {}, recordedDurationSec = 0) {
    const services = await launchApp({ settings: SETTINGS, ...storedData })
    await feedAudio(
        services,
        createSine(1000, { durationSec: recordedDurationSec }),
    )
    await pressButton('Export')
    return services
}

/** The calendar's grid needs a native layout, so the selection goes through its callback. */
async function pickDay(rowName, day) {
    await pressButton(rowName)
    const picker = screen
        .UNSAFE_getAllByType(DatePickerModal.type)
        .find(({ props }) => props.visible)
    fireEvent(picker, 'confirm', { date: day.toDate() })
    await settleApp()
}

it('explains an empty period and disables the export', async () => {
    await openExport()

    expect(
        screen.getByText(/No sound levels were measured in this period/),
    ).toBeOnTheScreen()
    expect(getExportButton()).toBeDisabled()
})

it('counts the current session alone, and earlier sessions in a date range', async () => {
    await openExport(buildSessionData(30), 2.1)
    expect(screen.getByLabelText('Rows 4')).toBeOnTheScreen()

    await pressButton('Date range')

    expect(screen.getByLabelText('Rows 64')).toBeOnTheScreen()
})

it('exports one stored session from its report', async () => {
    const sessions = [10, 20].map(durationSec =>
        sessionFactory.build({ durationSec, name: `Street ${durationSec}` }),
    )
    const splSamples = sessions.flatMap(session => buildSplSamples(session))
    const services = await launchApp({
        settings: SETTINGS,
        sessions,
        splSamples,
    })
    await pressTab('Log')
    await pressTab('Sessions')
    await pressButton(/Street 10/)
    await pressButton('Export CSV')
    expect(screen.getByRole('button', { name: 'This session' })).toBeSelected()

    await pressButton('Export CSV')

    expect(readSharedCsv(services).rows).toHaveLength(20)
})

it('previews the first rows of the file', async () => {
    const storedData = buildSessionData(30)

    await openExport(storedData)

    expect(screen.getByText('db_a')).toBeOnTheScreen()
    expect(screen.getByText(storedData.splSamples[0].t)).toBeOnTheScreen()
})

it('starts on the detections of the last days when opened from the Log', async () => {
    const detections = detectionFactory.buildList(2, {
        startedAt: getDaysAgo(1).toISOString(),
    })
    const services = await launchApp({ settings: SETTINGS, detections })
    await feedAudio(services, createSine(1000, { durationSec: 1 }))

    await pressTab('Log')
    await pressButton('Export')

    expect(screen.getByLabelText('Rows 2')).toBeOnTheScreen()
})

it('exports the detections of the chosen days', async () => {
    const detections = [11, 10, 9].map(dayCount =>
        detectionFactory.build({
            startedAt: getDaysAgo(dayCount).toISOString(),
        }),
    )
    const services = await openExport({ detections })

    await pressControl('radio', 'Detections')
    await pickDay(/^First day/, getDaysAgo(10))
    await pickDay(/^Last day/, getDaysAgo(10))
    await pressButton('Export CSV')

    const { text, rows } = readSharedCsv(services)
    expect(text).toMatch(
        /^\uFEFFstarted_at,ended_at,category_id,label,confidence,peak_db\r\n/,
    )
    expect(rows.map(([startedAt]) => startedAt.toISOString())).toEqual([
        detections[1].startedAt,
    ])
})

it('shows an error for a reversed range until the first day is corrected', async () => {
    await openExport(buildSessionData(30))

    await pickDay(/^Last day/, getDaysAgo(10))
    expect(
        screen.getByText(/last day is before the first day/),
    ).toBeOnTheScreen()
    expect(getExportButton()).toBeDisabled()

    await pickDay(/^First day/, getDaysAgo(12))
    expect(screen.queryByText(/last day is before the first day/)).toBeNull()
})

it('exports spectrum frames in the chosen range and interval', async () => {
    jest.setSystemTime(dayjs().startOf('minute').toDate())
    const services = await openExport({}, 3)

    await pressControl('radio', 'Spectrum frames')
    await pressButton('Speech')
    await pressButton('1 min')
    await pressButton('Export CSV')

    const { text, rows } = readSharedCsv(services)
    expect(text).toMatch(/^time,freq_hz,db\r\n/)
    // One interval of the bins from 80 to 4,000 Hz.
    expect(rows).toHaveLength(335)
    expect(screen.getByText(/Stored frames go back to/)).toBeOnTheScreen()
})

it('writes a decimal point and the translated label in the German interface', async () => {
    const t = createI18n().getFixedT('de')
    const detection = detectionFactory.build({
        categoryId: CHIRP_CATEGORY_ID,
        peakDb: 63.4,
        startedAt: getDaysAgo(1).toISOString(),
    })
    const services = await launchApp({
        settings: { ...SETTINGS, language: 'de' },
        detections: [detection],
    })

    await pressButton(t('analyzer.export'))
    await pressControl('radio', t('export.kinds.detections.name'))
    await pressButton(t('export.share'))

    const { text, rows } = readSharedCsv(services)
    expect(text).toMatch(/,0\.8,63\.4\r\n$/)
    expect(rows[0][3]).toBe(t('108', { ns: 'categories' }))
})

it('says where a file beyond 200,000 rows ends', async () => {
    const services = await launchApp({ settings: SETTINGS })
    const startTime = getDaysAgo(1).startOf('hour')
    // 120 frames of 2,047 rows each.
    await services.fileStore.appendBytes(
        {
            directory: 'data',
            fileName: formatFileName('session', startTime.unix(), 0),
        },
        new Uint8Array(120 * FRAME_SIZE_BYTES),
    )

    await pressButton('Export')
    await pressControl('radio', 'Spectrum frames')

    expect(screen.getByLabelText('Rows 200,000')).toBeOnTheScreen()
    expect(
        screen.getByText(/stops at 200,000 rows and ends on .* at 12:01:37/),
    ).toBeOnTheScreen()
})

it('shows progress, and leaves no file after a cancellation', async () => {
    const services = await openExport(buildSessionData(1500))
    const appendText = services.fileStore.appendText.bind(services.fileStore)
    let finishLastAppend
    jest.spyOn(services.fileStore, 'appendText')
        .mockImplementationOnce(appendText)
        .mockImplementationOnce(appendText)
        .mockReturnValueOnce(
            new Promise(resolve => (finishLastAppend = resolve)),
        )

    await pressButton('Export CSV')
    expect(screen.getByRole('progressbar')).toHaveTextContent(
        '2,000 of 3,000 rows',
    )
    await pressButton('Cancel')
    finishLastAppend()
    await settleApp()

    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled()
    expect(await services.fileStore.listFiles('cache')).toEqual([])
    expect(getExportButton()).toBeEnabled()
})

it('explains a full disk, and exports once there is space', async () => {
    const services = await openExport(buildSessionData(30))
    services.fileStore.capacityBytes = 100

    await pressButton('Export CSV')
    expect(screen.getByText(/not enough free space/)).toBeOnTheScreen()

    services.fileStore.capacityBytes = Infinity
    await pressButton('Export CSV')
    expect(screen.queryByText(/not enough free space/)).toBeNull()
    expect(readSharedCsv(services).rows).toHaveLength(60)
})

it('explains a failure of the share sheet', async () => {
    const services = await openExport(buildSessionData(30))
    services.shareSheet.shareFiles.mockRejectedValueOnce(
        new Error('No activity'),
    )

    await pressButton('Export CSV')

    expect(screen.getByText(/could not be exported/)).toBeOnTheScreen()
})

it('offers a retry when the stored samples cannot be read', async () => {
    const services = await launchApp({
        settings: SETTINGS,
        ...buildSessionData(30),
    })
    services.storage.isFailing = true
    await pressButton('Export')
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen()

    services.storage.isFailing = false
    await pressButton('Try again')

    expect(screen.getByLabelText('Rows 60')).toBeOnTheScreen()
})
