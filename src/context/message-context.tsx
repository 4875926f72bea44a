import { useAnnouncement } from '@tonefall/hooks/useAnnouncement'
import React, {
    createContext,
    type PropsWithChildren,
    useCallback,
    useMemo,
    useState,
} from 'react'

interface MessageAction {
    label: string
    onPress: () => void
}

interface Message {
    id: number
    text: string
    action?: MessageAction
    isVisible: boolean
}

export type ShowMessage = (text: string, action?: MessageAction) => void

const NO_MESSAGE: Message = { id: 0, text: '', isVisible: false }

export const MessageContext = createContext<ShowMessage>(() => {})

/** For `MessageArea`. It is separate, so that a message does not render the callers of `useMessage`. */
export const LatestMessageContext = createContext({
    message: NO_MESSAGE,
    hideMessage: () => {},
})

export const MessageProvider: React.FC<PropsWithChildren> = ({ children }) => {
    const [message, setMessage] = useState(NO_MESSAGE)
    useAnnouncement(message.isVisible ? message.text : null)

    const showMessage = useCallback<ShowMessage>(
        (text, action) =>
            setMessage(({ id }) => ({
                id: id + 1,
                text,
                action,
                isVisible: true,
            })),
        [],
    )
    const hideMessage = useCallback(
        () =>
            setMessage(latest =>
                latest.isVisible ? { ...latest, isVisible: false } : latest,
            ),
        [],
    )
    const latestMessage = useMemo(
        () => ({ message, hideMessage }),
        [message, hideMessage],
    )

    return (
        <MessageContext value={showMessage}>
            <LatestMessageContext value={latestMessage}>
                {children}
            </LatestMessageContext>
        </MessageContext>
    )
}
