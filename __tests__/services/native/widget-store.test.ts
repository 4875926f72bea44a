import { createWidgetStore } from '@tonefall/services/native/widget-store'

describe('createWidgetStore', () => {
    it('passes the text in the order of the native parameters', async () => {
        const writeContent = jest.fn()

        await createWidgetStore({ writeContent }).writeContent({
            timeText: '09:30',
            confidenceText: '87%',
            label: 'Dog',
            title: 'Last sound',
        })

        expect(writeContent).toHaveBeenCalledWith(
            'Last sound',
            'Dog',
            '87%',
            '09:30',
        )
    })
})
