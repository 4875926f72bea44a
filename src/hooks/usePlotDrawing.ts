import { useEffect } from 'react'

import { useRuntime } from './useRuntime'

/** While `isVisible`, calls `draw` for new frames and whenever `draw` itself changes. */
export function usePlotDrawing(draw: () => void, isVisible: boolean): void {
    const { events } = useRuntime().spectrogramEngine

    useEffect(() => {
        if (!isVisible) {
            return
        }
        draw()
        events.on('draw', draw)
        return () => {
            events.off('draw', draw)
        }
    }, [draw, events, isVisible])
}
