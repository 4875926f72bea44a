import { act, screen } from '@testing-library/react-native'
import { MAX_CHROME_FONT_SCALE } from '@tonefall/theme/fonts'
import { BackHandler, StyleSheet } from 'react-native'

import {
    changeWindow,
    feedAudio,
    launchApp,
    pressButton,
    pressTab,
    settleApp,
} from '../test/app-harness'
import { buildStreetSession } from '../test/session-scene'
import { createSine } from '../test/signals/basic-signals'

const CONTROL_ROLES = [
    'button',
    'tab',
    'switch',
    'radio',
    'checkbox',
    'slider',
    'adjustable',
]

/** The tabs and buttons that lead from the Analyzer to each screen. */
const SCREEN_PATHS: [
    string,
    { tabs?: string[]; buttons?: (string | RegExp)[] },
][] = [
    ...[
        'Waterfall',
        'Spectrum',
        'Waveform',
        'Octaves',
        '3D',
        'Meter',
        'Tuner',
        'Generator',
        'Art',
        'Log',
    ].map(name => [name, { tabs: [name] }]),
    ['Poly', { tabs: ['Tuner', 'Poly'] }],
    ['Room test', { tabs: ['Generator'], buttons: ['Room test'] }],
    ['Session', { tabs: ['Log', 'Sessions'], buttons: [/^Yesterday/] }],
    ['Sound filter', { tabs: ['Log'], buttons: ['Sound filter'] }],
    ['Export', { buttons: ['Export'] }],
    ['Settings', { buttons: ['Settings'] }],
    ['About', { buttons: ['Settings', 'About'] }],
    ['What’s New', { buttons: ['Settings', 'What’s New'] }],
]

async function openScreen({ tabs = [], buttons = [] }) {
    const services = await launchApp(buildStreetSession())
    await feedAudio(services, createSine(440, { durationSec: 0.6 }))
    for (const tabName of tabs) {
        await pressTab(tabName)
    }
    for (const buttonName of buttons) {
        await pressButton(buttonName)
    }
}

function findHostElements(predicate) {
    return screen.UNSAFE_root.findAll(
        node => typeof node.type === 'string' && predicate(node),
    )
}

function getLabel({ props }) {
    return props['aria-label'] ?? props.accessibilityLabel
}

function describeElement(element) {
    const texts = element
        .findAll(node => node.type === 'Text')
        .map(({ props }) => props.children)
    return `${element.type} ${getLabel(element) ?? ''} ${texts.filter(text => typeof text === 'string').join(' ')}`
}

function listUnlabelledControls() {
    const pressables = findHostElements(
        ({ props }) => props.onClick && props.accessible !== false,
    )
    const unlabelledPressables = pressables.filter(
        element =>
            !getLabel(element) ||
            !CONTROL_ROLES.includes(
                element.props.role ?? element.props.accessibilityRole,
            ),
    )
    const unlabelledInputs = findHostElements(
        element => element.type === 'TextInput' && !getLabel(element),
    )
    return [...unlabelledPressables, ...unlabelledInputs].map(describeElement)
}

/** Lists the text that follows the system size without limit inside a view of fixed height. */
function listClippableTexts() {
    const scalingTexts = findHostElements(
        ({ type, props }) =>
            type === 'Text' &&
            props.allowFontScaling !== false &&
            !(props.maxFontSizeMultiplier <= MAX_CHROME_FONT_SCALE),
    )
    return scalingTexts
        .filter(text => {
            let parent = text.parent
            while (typeof parent.type !== 'string') {
                parent = parent.parent
            }
            return (
                typeof StyleSheet.flatten(parent.props.style)?.height ===
                'number'
            )
        })
        .map(describeElement)
}

describe.each(SCREEN_PATHS)('%s', (_screenName, path) => {
    test('gives every control a role and a label', async () => {
        await openScreen(path)

        expect(listUnlabelledControls()).toEqual([])
    })

    test('has no fixed height around text that grows to a font scale of 2', async () => {
        await openScreen(path)

        await changeWindow({ fontScale: 2 })

        expect(listClippableTexts()).toEqual([])
    })
})

test.each([
    ['Waterfall', /^Waterfall/],
    ['Spectrum', /^Spectrum/],
    ['Waveform', /^Waveform/],
    ['Octaves', /^Octave bands/],
    ['3D', /^3D/],
    ['Meter', /^Sound level over/],
    ['Tuner', /^Distance from the nearest note/],
    ['Generator', /^Oscilloscope/],
    ['Art', /^Preview of/],
])('the %s plot has a spoken summary', async (tabName, expectedSummary) => {
    await openScreen({ tabs: [tabName] })

    const plots = ['img', 'slider', 'adjustable'].flatMap(role =>
        screen.queryAllByRole(role, { name: expectedSummary }),
    )
    expect(plots).toHaveLength(1)
})

describe('the Android back button', () => {
    let backHandlers = []

    beforeEach(() => {
        backHandlers = []
        jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
            (_eventName, handler) => {
                backHandlers.unshift(handler)
                return {
                    remove: () =>
                        (backHandlers = backHandlers.filter(
                            otherHandler => otherHandler !== handler,
                        )),
                }
            },
        )
    })

    /** Like Android, asks the newest handler first. Returns false when the app would exit. */
    async function pressBackButton() {
        const isHandled = await act(async () =>
            backHandlers.some(handler => handler()),
        )
        await settleApp()
        return isHandled
    }

    test('leaves a stacked screen', async () => {
        await openScreen({ buttons: ['Settings'] })

        await pressBackButton()

        expect(
            screen.getByRole('heading', { name: 'Analyzer' }),
        ).toBeOnTheScreen()
    })

    test('closes a dialog and keeps its screen', async () => {
        await openScreen({ buttons: ['Settings', /^Theme/] })

        await pressBackButton()

        expect(screen.queryByRole('radio', { name: 'Light' })).toBeNull()
        expect(
            screen.getByRole('heading', { name: 'Settings' }),
        ).toBeOnTheScreen()
    })

    test('returns from another tab to the Analyzer', async () => {
        await openScreen({ tabs: ['Art'] })

        await pressBackButton()

        expect(screen.getByRole('tab', { name: 'Analyzer' })).toBeSelected()
    })

    test('exits the app from the Analyzer', async () => {
        await openScreen({})

        expect(await pressBackButton()).toBe(false)
    })
})
