import { OverlayContext } from '@tonefall/context/overlay-context'
import { useContext, useEffect } from 'react'

/** Keeps screen readers off the screens behind a dialog or menu while `isOpen`. */
export function useOverlay(isOpen: boolean): void {
    const registerOverlay = useContext(OverlayContext)

    useEffect(
        () => (isOpen ? registerOverlay() : undefined),
        [isOpen, registerOverlay],
    )
}
