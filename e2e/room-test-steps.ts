import type { Preview } from './preview'

export async function openRoomTest(preview: Preview) {
    await preview.pressTab('Generator')
    await preview.pressButton('Room test')
}

export async function startRoomTest(preview: Preview) {
    await preview.pressButton(/^(Start test|Measure again|Try again)$/)
    await preview.pressButton('Play now')
}
