import { createI18n, getCategoryName } from '@tonefall/i18n/i18n'
import { LANGUAGES } from '@tonefall/models/settings'
import { CATEGORIES } from '@tonefall/utils/categories'

import { runTestExport } from '../../test/export-harness'
import { detectionFactory } from '../../test/factories/detection-factory'

const DETECTIONS = CATEGORIES.map(({ id }) =>
    detectionFactory.build({ categoryId: id }),
)

it.each(LANGUAGES)(
    'exports detections of all categories that parse back to the stored values in %s',
    async language => {
        const t = createI18n().getFixedT(language)
        const getLabel = categoryId => getCategoryName(t, categoryId)

        const { rows } = await runTestExport(
            { kind: 'detections' },
            { detections: DETECTIONS, getLabel },
        )

        expect(rows).toEqual(
            DETECTIONS.map(detection => [
                new Date(detection.startedAt),
                new Date(detection.endedAt),
                detection.categoryId,
                getLabel(detection.categoryId),
                detection.confidence,
                detection.peakDb,
            ]),
        )
    },
)
