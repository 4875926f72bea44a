import type { SkPicture } from '@shopify/react-native-skia'
import { recordPicture } from '@tonefall/components/skia/record-picture'
import { useCallback, useState } from 'react'
import { type SharedValue, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'

interface SharedPicture {
    picture: SharedValue<SkPicture>
    /** Takes ownership of `nextPicture`. The worklet `onShown` runs in the same UI frame. */
    showPicture: (nextPicture: SkPicture, onShown?: () => void) => void
}

/**
 * Hands pictures to the UI thread. Both threads share one native object, which
 * throws when read after disposal, so a picture is disposed only once the UI
 * thread reports that it has been replaced.
 */
export function useSharedPicture(): SharedPicture {
    const [livePictures] = useState(() => [recordPicture(() => {})])
    const picture = useSharedValue(livePictures[0])

    const disposeOldestPicture = useCallback(
        () => livePictures.shift()?.dispose(),
        [livePictures],
    )

    const showPicture = useCallback<SharedPicture['showPicture']>(
        (nextPicture, onShown) => {
            livePictures.push(nextPicture)
            scheduleOnUI(() => {
                'worklet'
                picture.set(nextPicture)
                onShown?.()
                scheduleOnRN(disposeOldestPicture)
            })
        },
        [disposeOldestPicture, livePictures, picture],
    )

    return { picture, showPicture }
}
