import { readFile } from 'node:fs/promises'

import { createSine } from '../../test/signals/basic-signals'
import { expect, test } from '../preview'

test('acceptance check 10: a session of 30 s exports its SPL history', async ({
    page,
    preview,
}) => {
    await preview.open({
        source: 'silence',
        storedData: { settings: { enabledViews: ['meter'] } },
    })
    await preview.playSamples(createSine(1000, { durationSec: 30.1 }), {
        isLooping: false,
    })
    await preview.callControl('skipAhead', 31)

    await preview.pressButton('Export')
    const download = page.waitForEvent('download')
    await preview.pressButton('Export CSV')

    const text = await readFile(await (await download).path(), 'utf8')
    const [header, ...rows] = text.trim().split('\r\n')
    expect(header).toBe('time,db_a')
    expect(rows.length).toBeGreaterThanOrEqual(58)
    expect(rows.length).toBeLessThanOrEqual(62)
})
