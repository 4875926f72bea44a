import { createShareSheet } from '@tonefall/services/native/share-sheet'

const LEVELS_FILE = { uri: 'file:///levels.csv', mimeType: 'text/csv' } as const
const BANDS_FILE = { uri: 'file:///bands.csv', mimeType: 'text/csv' } as const

describe('createShareSheet', () => {
    it('shares one file with its type, and treats cancelling as success', async () => {
        const open = jest.fn()

        await createShareSheet({ open }).shareFiles([LEVELS_FILE])

        expect(open).toHaveBeenCalledWith({
            url: 'file:///levels.csv',
            type: 'text/csv',
            failOnCancel: false,
        })
    })

    it('shares several files in one sheet', async () => {
        const open = jest.fn()

        await createShareSheet({ open }).shareFiles([LEVELS_FILE, BANDS_FILE])

        expect(open).toHaveBeenCalledWith({
            urls: ['file:///levels.csv', 'file:///bands.csv'],
            failOnCancel: false,
        })
    })
})
