import type { WidgetStore } from '@tonefall/types/services'

import type { Spec } from './specs/NativeWidgetStore'

export function createWidgetStore(nativeModule: Spec): WidgetStore {
    return {
        writeContent: ({ title, label, confidenceText, timeText }) =>
            nativeModule.writeContent(title, label, confidenceText, timeText),
    }
}
