import type {
    MicrophonePermission,
    PermissionStatus,
} from '@tonefall/types/services'

export class FakeMicrophonePermission implements MicrophonePermission {
    status: PermissionStatus = 'granted'
    /** The status that the system prompt results in. */
    promptResult: PermissionStatus = 'granted'
    requestCount = 0
    openSettingsCount = 0

    async getStatus(): Promise<PermissionStatus> {
        return this.status
    }

    async request(): Promise<PermissionStatus> {
        this.requestCount++
        if (this.status === 'requestable') {
            this.status = this.promptResult
        }
        return this.status
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount++
    }
}
