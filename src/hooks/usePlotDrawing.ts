import { useEffect } from 'react'

import { useRuntime } from './useRuntime'

/** While `isVisible`, calls `drawPlot` for new frames and whenever `drawPlot` itself changes. */
export function usePlotDrawing(drawPlot: () => void, isVisible: boolean): void {
    const { events } = useRuntime().spectrogramEngine

    useEffect(() => {
        if (!isVisible) {
            return
        }
        drawPlot()
        events.on('draw', drawPlot)
        return () => {
            events.off('draw', drawPlot)
        }
    }, [drawPlot, events, isVisible])
}
