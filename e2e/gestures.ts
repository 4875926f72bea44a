import type { Locator, Page } from '@playwright/test'

/** A position as fractions of an element's width and height. */
type RelativePoint = [number, number]

const MOVE_STEP_COUNT = 6
const LONG_PRESS_DURATION_MS = 900

async function resolvePoints(element: Locator, points: RelativePoint[]) {
    const box = (await element.boundingBox())!
    return points.map(([x, y], id) => ({
        id,
        x: box.x + x * box.width,
        y: box.y + y * box.height,
    }))
}

/** Moves one finger per entry of `from` to the matching entry of `to`, after holding for `holdMs`. */
export async function dragFingers(
    page: Page,
    element: Locator,
    from: RelativePoint[],
    to: RelativePoint[],
    holdMs = 0,
) {
    const session = await page.context().newCDPSession(page)
    const startPoints = await resolvePoints(element, from)
    const endPoints = await resolvePoints(element, to)
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: startPoints,
    })
    await page.waitForTimeout(holdMs)
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const touchPoints = startPoints.map(({ id, x, y }) => ({
            id,
            x: x + ((endPoints[id].x - x) * step) / MOVE_STEP_COUNT,
            y: y + ((endPoints[id].y - y) * step) / MOVE_STEP_COUNT,
        }))
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints,
        })
    }
    await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
    })
    await session.detach()
}

export function longPress(
    page: Page,
    element: Locator,
    from: RelativePoint,
    to = from,
) {
    return dragFingers(page, element, [from], [to], LONG_PRESS_DURATION_MS)
}
