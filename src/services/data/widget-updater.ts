import type { WidgetContent, WidgetStore } from '@tonefall/types/services'

const MIN_WRITE_INTERVAL_MS = 60_000

/** Writes the widget's content at most once a minute, with a trailing write. */
export class WidgetUpdater {
    private content: WidgetContent | null = null
    private writtenJson: string | null = null
    private cooldownTimer: ReturnType<typeof setTimeout> | null = null

    constructor(private readonly widgetStore: WidgetStore) {}

    update(content: WidgetContent): void {
        this.content = content
        if (this.cooldownTimer === null) {
            void this.flush()
        }
    }

    /** Writes a pending change now. Never rejects: a failed write is retried after the interval. */
    async flush(): Promise<void> {
        const json = JSON.stringify(this.content)
        if (this.content === null || json === this.writtenJson) {
            return
        }
        this.writtenJson = json
        this.cancelTimer()
        this.cooldownTimer = setTimeout(() => {
            this.cooldownTimer = null
            void this.flush()
        }, MIN_WRITE_INTERVAL_MS)
        try {
            await this.widgetStore.writeContent(this.content)
        } catch {
            this.writtenJson = null
        }
    }

    cancelTimer(): void {
        if (this.cooldownTimer !== null) {
            clearTimeout(this.cooldownTimer)
            this.cooldownTimer = null
        }
    }
}
