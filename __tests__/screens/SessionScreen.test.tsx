import { screen } from '@testing-library/react-native'

import {
    closeApp,
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
    runAccessibilityAction,
    typeText,
} from '../../test/app-harness'
import {
    buildSplSamples,
    sessionFactory,
} from '../../test/factories/session-factory'
import { SCREENSHOT_URI } from '../../test/fakes/fake-services'
import { buildStreetSession } from '../../test/session-scene'
import { createSine } from '../../test/signals/basic-signals'

async function openSessionList() {
    await pressTab('Log')
    await pressTab('Sessions')
}

async function openSession(storedData = buildStreetSession()) {
    const services = await launchApp(storedData)
    await openSessionList()
    await pressButton(/, Leq /)
    return services
}

test('the list is empty on a fresh install', async () => {
    await launchApp()

    await openSessionList()

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen()
})

test('a measurement appears in the list with its duration and Leq', async () => {
    const services = await launchApp()
    await feedAudio(services, createSine(1000, { durationSec: 3.1, rms: 0.1 }))

    await openSessionList()

    expect(
        screen.getByRole('button', {
            name: /3 s · Measuring now, Leq 74\.0 dBA/,
        }),
    ).toBeOnTheScreen()
})

test('shows the percentile levels of the stored samples', async () => {
    const session = sessionFactory.build({ durationSec: 50.5 })

    // 101 samples that rise evenly from 40 to 90 dBA.
    await openSession({
        sessions: [session],
        splSamples: buildSplSamples(
            session,
            sampleIndex => 40 + sampleIndex / 2,
        ),
    })

    expect(screen.getByLabelText('L10 85.0')).toBeOnTheScreen()
    expect(screen.getByLabelText('L50 65.0')).toBeOnTheScreen()
    expect(screen.getByLabelText('L90 45.0')).toBeOnTheScreen()
})

test('names the end date of a session that spans midnight', async () => {
    const session = sessionFactory.build({
        startedAt: new Date(2027, 0, 5, 23, 30).toISOString(),
        durationSec: 3600,
    })

    await openSession({
        sessions: [session],
        splSamples: buildSplSamples(session),
    })

    expect(
        screen.getByText(/^Jan 5, 2027, 23:30–Jan 6, 2027, 00:30/),
    ).toBeOnTheScreen()
})

test('shows the calibration in force', async () => {
    await openSession()

    expect(screen.getByText(/Calibration \+2\.5 dB/)).toBeOnTheScreen()
})

test('keeps the breakdown when the detections are gone', async () => {
    await openSession({ ...buildStreetSession(), detections: [] })

    expect(screen.getByText('Truck')).toBeOnTheScreen()
    expect(screen.getByText('2 times · 70.8 dBA')).toBeOnTheScreen()
    expect(screen.getByText('76%')).toBeOnTheScreen()
})

test('ranks the events by peak level', async () => {
    await openSession()

    await pressTab('Loudest events')

    expect(
        screen.getAllByText(/^\d+\.\d dBA$/).map(text => text.props.children),
    ).toEqual(['80.9 dBA', '76.9 dBA', '74.9 dBA', '69.9 dBA'])
})

test('a screen reader moves the cursor and hears the level', async () => {
    const session = sessionFactory.build({ leqDbA: 55 })
    await openSession({
        sessions: [session],
        splSamples: buildSplSamples(session),
    })

    await runAccessibilityAction('adjustable', /^Sound level from/, 'increment')

    expect(
        screen.getByRole('adjustable', { name: /^Sound level from/ }),
    ).toHaveAccessibilityValue({ text: /55\.0 dBA/ })
})

test('keeps the name and note after a relaunch', async () => {
    const services = await openSession()
    await pressButton('Name and note')
    await typeText('Name', 'Bedroom window')
    await typeText('Note', 'Window open')
    await pressButton('Save')

    await closeApp()
    await launchApp({}, services)
    await openSessionList()
    await pressButton(/^Bedroom window/)

    expect(screen.getByText('Window open')).toBeOnTheScreen()
})

test('asks before it discards a typed note, and keeps the note on refusal', async () => {
    await openSession()
    await pressButton('Name and note')
    await typeText('Note', 'Window open')

    await pressButton('Cancel')
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()

    await pressButton('Cancel')
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Window open')
})

test('deletes the session after confirmation', async () => {
    await openSession()

    await pressButton('Delete session')
    await pressButton('Delete')

    expect(screen.getByText('No sessions yet')).toBeOnTheScreen()
})

test('shares the report as an image', async () => {
    const { shareSheet } = await openSession()

    await pressButton('Share as image')

    expect(shareSheet.shareFiles).toHaveBeenCalledWith([
        { uri: SCREENSHOT_URI, mimeType: 'image/png' },
    ])
})

test('offers a retry when the levels cannot be read', async () => {
    const { storage } = await launchApp(buildStreetSession())
    await openSessionList()
    storage.isFailing = true
    await pressButton(/, Leq /)

    storage.isFailing = false
    await pressButton('Try again')

    expect(screen.getByLabelText('Leq 59.3 dBA')).toBeOnTheScreen()
})
