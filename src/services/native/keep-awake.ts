import type * as KeepAwakeLibrary from '@sayem314/react-native-keep-awake'
import type { KeepAwake } from '@tonefall/types/services'

export function createKeepAwake({
    activateKeepAwake,
    deactivateKeepAwake,
}: Pick<
    typeof KeepAwakeLibrary,
    'activateKeepAwake' | 'deactivateKeepAwake'
>): KeepAwake {
    return {
        setActive: isActive =>
            isActive ? activateKeepAwake() : deactivateKeepAwake(),
    }
}
