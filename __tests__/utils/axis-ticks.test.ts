import { selectFittingTicks } from '@tonefall/utils/axis-ticks'

function selectPositions(positions) {
    const ticks = positions.map(position => ({ position, label: 'label' }))
    return selectFittingTicks(ticks, { start: 0, end: 100 }, () => 20).map(
        ({ position }) => position,
    )
}

test('omits a label that overlaps an earlier one', () => {
    expect(selectPositions([20, 35, 50])).toEqual([20, 50])
})

test('omits a label that extends past either limit', () => {
    expect(selectPositions([5, 50, 95])).toEqual([50])
})
