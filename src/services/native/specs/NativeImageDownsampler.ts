import type { TurboModule } from 'react-native'
import { TurboModuleRegistry } from 'react-native'

export interface Spec extends TurboModule {
    /**
     * Decodes the image at a reduced size, with its longer side near or below
     * `maxSidePixels`, and resolves with a base64 PNG of the upright image.
     */
    downsample(fileUri: string, maxSidePixels: number): Promise<string>
}

export default TurboModuleRegistry.getEnforcing<Spec>('ImageDownsampler')
