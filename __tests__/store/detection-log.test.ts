import {
    countDetectionsByCategory,
    listLogItems,
} from '@tonefall/store/detection-log'
import dayjs from 'dayjs'

import { getCategoryId } from '../../test/category-ids'
import { detectionFactory } from '../../test/factories/detection-factory'

function buildDetection(name, localTime) {
    return detectionFactory.build({
        label: name,
        categoryId: getCategoryId(name),
        startedAt: dayjs(localTime).toISOString(),
    })
}

const CHUNKS = [
    [
        buildDetection('Dog', '2026-03-28 08:00'),
        buildDetection('Rain', '2026-03-28 23:59:59'),
    ],
    [
        buildDetection('Owl', '2026-03-29 00:00'),
        buildDetection('Dog', '2026-03-29 23:30'),
    ],
]

function listTitles(filter, maxCount = 10) {
    return listLogItems(CHUNKS, filter, maxCount).map(item =>
        item.type === 'day'
            ? dayjs(item.key).format('MM-DD')
            : item.detection.label,
    )
}

describe('listLogItems', () => {
    it('lists newest first under a heading for each local day', () => {
        expect(listTitles({})).toEqual([
            '03-29',
            'Dog',
            'Owl',
            '03-28',
            'Rain',
            'Dog',
        ])
    })

    it('filters by group and omits days without a match', () => {
        expect(listTitles({ group: 'nature' })).toEqual(['03-28', 'Rain'])
    })

    it('filters by category', () => {
        expect(listTitles({ categoryId: getCategoryId('Dog') })).toEqual([
            '03-29',
            'Dog',
            '03-28',
            'Dog',
        ])
    })

    it('filters by the category with id 0', () => {
        expect(listTitles({ categoryId: 0 })).toEqual([])
    })

    it('stops after the newest maxCount detections', () => {
        expect(listTitles({}, 3)).toEqual([
            '03-29',
            'Dog',
            'Owl',
            '03-28',
            'Rain',
        ])
    })

    it('marks the first and last detection of each day', () => {
        const items = listLogItems(CHUNKS, {}, 3).filter(
            ({ type }) => type === 'detection',
        )

        expect(items).toMatchObject([
            { isFirstOfDay: true, isLastOfDay: false },
            { isFirstOfDay: false, isLastOfDay: true },
            { isFirstOfDay: true, isLastOfDay: true },
        ])
    })
})

describe('countDetectionsByCategory', () => {
    it('counts across chunks', () => {
        expect(countDetectionsByCategory(CHUNKS)[getCategoryId('Dog')]).toBe(2)
    })
})
