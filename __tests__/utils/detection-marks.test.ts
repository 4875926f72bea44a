import { splitOverlappingMarks } from '@tonefall/utils/detection-marks'

const createMark = (id, startFrameIndex, endFrameIndex, confidence = 0.5) => ({
    id,
    startFrameIndex,
    endFrameIndex,
    confidence,
})

it('keeps marks that do not overlap', () => {
    const marks = [createMark('music', 0, 50), createMark('dog', 60, 80)]

    expect(splitOverlappingMarks(marks)).toEqual(marks)
})

it('interrupts a long mark with a short one', () => {
    expect(
        splitOverlappingMarks([
            createMark('dog', 20, 40),
            createMark('music', 0, 100),
        ]),
    ).toEqual([
        createMark('music', 0, 20),
        createMark('music', 40, 100),
        createMark('dog', 20, 40),
    ])
})

it('keeps the most confident of simultaneous marks', () => {
    const dogMark = createMark('dog', 0, 20, 0.9)

    expect(
        splitOverlappingMarks([dogMark, createMark('wind', 0, 20, 0.4)]),
    ).toEqual([dogMark])
})
