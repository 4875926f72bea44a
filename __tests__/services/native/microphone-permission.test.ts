import { createMicrophonePermission } from '@tonefall/services/native/microphone-permission'

function createLibrary(result = 'granted') {
    return {
        check: jest.fn(async () => result),
        request: jest.fn(async () => result),
        openSettings: jest.fn(async () => {}),
    }
}

describe('createMicrophonePermission', () => {
    it.each([
        ['android', 'android.permission.RECORD_AUDIO'],
        ['ios', 'ios.permission.MICROPHONE'],
    ])('on %s requests %s', async (platform, permissionName) => {
        const library = createLibrary()

        await createMicrophonePermission(library, platform).request()

        expect(library.request).toHaveBeenCalledWith(permissionName)
    })

    it.each([
        ['granted', 'granted'],
        ['denied', 'requestable'],
        ['blocked', 'blocked'],
        ['unavailable', 'blocked'],
    ])('maps the result %s to %s', async (result, status) => {
        const permission = createMicrophonePermission(
            createLibrary(result),
            'ios',
        )

        expect(await permission.getStatus()).toBe(status)
        expect(await permission.request()).toBe(status)
    })

    it('reads the status without a prompt', async () => {
        const library = createLibrary('denied')

        await createMicrophonePermission(library, 'android').getStatus()

        expect(library.request).not.toHaveBeenCalled()
    })

    it("opens the app's page in the system settings", async () => {
        const library = createLibrary()

        await createMicrophonePermission(library, 'android').openSettings()

        expect(library.openSettings).toHaveBeenCalledWith('application')
    })
})
