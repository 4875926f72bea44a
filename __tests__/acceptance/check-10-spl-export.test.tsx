import { screen } from '@testing-library/react-native'

import { feedAudio, launchApp, pressButton } from '../../test/app-harness'
import { readSharedCsv } from '../../test/export-harness'
import { createSine } from '../../test/signals/basic-signals'

it('acceptance check 10: a session of 30 s exports 60 rows of SPL history', async () => {
    const services = await launchApp()
    // 0.1 Pa rms at 1 kHz is 74 dBA.
    await feedAudio(services, createSine(1000, { durationSec: 30.1, rms: 0.1 }))

    await pressButton('Export')
    expect(screen.getByLabelText('Rows 60')).toBeOnTheScreen()
    await pressButton('Export CSV')

    const { text, rows } = readSharedCsv(services)
    expect(text).toMatch(/^time,db_a\r\n/)
    expect(rows).toHaveLength(60)
    expect(rows[30]).toEqual([expect.any(Date), expect.closeTo(74, 1)])
})
