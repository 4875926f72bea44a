import type { TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
    /** Stores the text and redraws every home-screen widget. */
    writeContent(
        title: string,
        label: string,
        confidenceText: string,
        timeText: string,
    ): Promise<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('WidgetStore')
