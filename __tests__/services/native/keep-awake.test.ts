import { createKeepAwake } from '@tonefall/services/native/keep-awake'

describe('createKeepAwake', () => {
    it('activates and releases the screen lock', () => {
        const calls = []
        const keepAwake = createKeepAwake({
            activateKeepAwake: () => calls.push('activate'),
            deactivateKeepAwake: () => calls.push('deactivate'),
        })

        keepAwake.setActive(true)
        keepAwake.setActive(false)

        expect(calls).toEqual(['activate', 'deactivate'])
    })
})
