interface Disposable {
    dispose(): void
}

/** Keeps Skia objects for as long as consecutive pictures use them. */
export class PictureResourceCache<Resource extends Disposable> {
    private readonly entries = new Map<
        number | string,
        { resource: Resource; isUsed: boolean }
    >()

    getOrCreate(
        key: number | string,
        createResource: () => Resource,
    ): Resource {
        let entry = this.entries.get(key)
        if (!entry) {
            entry = { resource: createResource(), isUsed: true }
            this.entries.set(key, entry)
        }
        entry.isUsed = true
        return entry.resource
    }

    /** Disposes what was not requested since the previous call. */
    disposeUnused(): void {
        this.entries.forEach((entry, key) => {
            if (!entry.isUsed) {
                entry.resource.dispose()
                this.entries.delete(key)
            }
            entry.isUsed = false
        })
    }

    disposeAll(): void {
        this.entries.forEach(({ resource }) => resource.dispose())
        this.entries.clear()
    }
}
