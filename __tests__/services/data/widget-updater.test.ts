import { WidgetUpdater } from '@tonefall/services/data/widget-updater'

let writeContent: jest.Mock
let updater: WidgetUpdater

const showLabel = label =>
    updater.update({
        title: 'Last sound',
        label,
        confidenceText: '',
        timeText: '',
    })
const getWrittenLabels = () =>
    writeContent.mock.calls.map(([{ label }]) => label)

beforeEach(() => {
    jest.useFakeTimers()
    writeContent = jest.fn().mockResolvedValue(undefined)
    updater = new WidgetUpdater({ writeContent })
})

it('writes the first change at once and no other within a minute', async () => {
    showLabel('Dog')
    showLabel('Cat')
    await jest.advanceTimersByTimeAsync(59_999)

    expect(getWrittenLabels()).toEqual(['Dog'])
})

it('writes the latest change when the minute ends', async () => {
    showLabel('Dog')
    showLabel('Cat')
    showLabel('Rain')
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getWrittenLabels()).toEqual(['Dog', 'Rain'])
})

it('writes once a minute under continuous changes', async () => {
    for (let second = 0; second < 290; second++) {
        showLabel(`Sound ${second}`)
        await jest.advanceTimersByTimeAsync(1000)
    }

    expect(writeContent).toHaveBeenCalledTimes(5)
})

it('writes a pending change on a flush', async () => {
    showLabel('Dog')
    showLabel('Cat')

    await updater.flush()

    expect(getWrittenLabels()).toEqual(['Dog', 'Cat'])
})

it('does not write unchanged content', async () => {
    showLabel('Dog')
    showLabel('Dog')

    await updater.flush()
    await jest.advanceTimersByTimeAsync(120_000)

    expect(getWrittenLabels()).toEqual(['Dog'])
})

it('retries a failed write after a minute', async () => {
    writeContent.mockRejectedValueOnce(new Error('Widget store unavailable'))

    showLabel('Dog')
    await jest.advanceTimersByTimeAsync(60_000)

    expect(getWrittenLabels()).toEqual(['Dog', 'Dog'])
})
