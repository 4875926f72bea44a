import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, launchApp, pressTab } from '../../test/app-harness'
import { detectionFactory } from '../../test/factories/detection-factory'

const WIDGET_INTERVAL_MS = 60000

it('acceptance check 6: swiping away the only detection empties the log and the widget', async () => {
    const { widgetStore } = await launchApp({
        detections: [detectionFactory.build()],
    })
    await pressTab('Log')
    expect(widgetStore.writeContent).toHaveBeenLastCalledWith(
        expect.objectContaining({ label: 'Dog' }),
    )

    // The gesture needs real layout; the browser flow performs it.
    fireEvent(screen.getByRole('button', { name: /^Dog,/ }), 'swipeableOpen')
    await advanceTime(WIDGET_INTERVAL_MS)

    expect(screen.getByText('No sounds detected yet')).toBeOnTheScreen()
    expect(widgetStore.writeContent).toHaveBeenLastCalledWith(
        expect.objectContaining({ label: 'Nothing yet' }),
    )
})
