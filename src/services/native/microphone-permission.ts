import type {
    MicrophonePermission,
    PermissionStatus,
} from '@tonefall/types/services'
import type { PlatformOSType } from 'react-native'
import type * as Permissions from 'react-native-permissions'

type PermissionsLibrary = Pick<
    typeof Permissions,
    'check' | 'request' | 'openSettings'
>

/** On Android only `request` reports `blocked`; `check` then still reports `denied`. */
const STATUS_BY_RESULT: Record<Permissions.PermissionStatus, PermissionStatus> =
    {
        granted: 'granted',
        limited: 'granted',
        denied: 'requestable',
        blocked: 'blocked',
        unavailable: 'blocked',
    }

export function createMicrophonePermission(
    { check, request, openSettings }: PermissionsLibrary,
    platform: PlatformOSType,
): MicrophonePermission {
    const permission: Permissions.Permission =
        platform === 'ios'
            ? 'ios.permission.MICROPHONE'
            : 'android.permission.RECORD_AUDIO'
    return {
        getStatus: async () => STATUS_BY_RESULT[await check(permission)],
        request: async () => STATUS_BY_RESULT[await request(permission)],
        openSettings: () => openSettings('application'),
    }
}
