import { createHaptics } from '@tonefall/services/native/haptics'

describe('createHaptics', () => {
    it.each([
        ['selection', 'selection'],
        ['success', 'notificationSuccess'],
    ])('plays %s as the effect %s', (feedback, effect) => {
        const trigger = jest.fn()

        createHaptics(trigger).trigger(feedback)

        expect(trigger).toHaveBeenCalledWith(effect)
    })
})
