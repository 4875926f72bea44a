import type { ImagePicker, PickedImage } from '@tonefall/types/image-picker'
import { DeviceError, type DeviceErrorCode } from '@tonefall/utils/device-error'

export class FakeImagePicker implements ImagePicker {
    /** What `pick` resolves with; null is a cancelled picker. */
    image: PickedImage | null = null
    /** While set, `pick` rejects with this code. */
    errorCode: DeviceErrorCode | null = null

    async pick(): Promise<PickedImage | null> {
        if (this.errorCode) {
            throw new DeviceError(this.errorCode)
        }
        return this.image
    }
}
