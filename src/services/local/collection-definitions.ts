import { type ArtImage, artImageSchema } from '@tonefall/models/art-image'
import {
    type CategorySwitch,
    categorySwitchSchema,
} from '@tonefall/models/category-switch'
import { type Detection, detectionSchema } from '@tonefall/models/detection'
import {
    type RoomTestResult,
    roomTestResultSchema,
} from '@tonefall/models/room-test'
import {
    type SplSample,
    splSampleSchema,
    type StoredSession,
    storedSessionSchema,
} from '@tonefall/models/session'
import {
    type SettingsField,
    settingsFieldSchema,
} from '@tonefall/models/settings-field'
import { type TonePreset, tonePresetSchema } from '@tonefall/models/tone'
import type { z } from 'zod'

import type { CollectionDefinition, RecordId } from './page'

function defineCollection<Item extends { id: RecordId }>(
    name: string,
    schema: z.ZodType<Item>,
): CollectionDefinition<Item> {
    return { name, schema, getId: record => record.id }
}

export interface RecordTypes {
    settings: SettingsField
    categories: CategorySwitch
    detections: Detection
    sessions: StoredSession
    artImages: ArtImage
    tonePresets: TonePreset
    roomTests: RoomTestResult
}

export const COLLECTIONS: {
    [Name in keyof RecordTypes]: CollectionDefinition<RecordTypes[Name]>
} = {
    settings: defineCollection('settings', settingsFieldSchema),
    categories: defineCollection('categories', categorySwitchSchema),
    detections: defineCollection('detections', detectionSchema),
    sessions: defineCollection('sessions', storedSessionSchema),
    artImages: defineCollection('art-images', artImageSchema),
    tonePresets: defineCollection('tone-presets', tonePresetSchema),
    roomTests: defineCollection('room-tests', roomTestResultSchema),
}

export function defineSplCollection(
    sessionId: string,
): CollectionDefinition<SplSample> {
    return {
        name: `spl-samples:${sessionId}`,
        schema: splSampleSchema,
        getId: sample => sample.t,
    }
}
