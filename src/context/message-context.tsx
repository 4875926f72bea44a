import AppText from '@tonefall/components/atoms/AppText'
import { useAnnouncement } from '@tonefall/hooks/useAnnouncement'
import { darkColors } from '@tonefall/theme/colors'
import { MIN_TOUCH_TARGET, radii } from '@tonefall/theme/metrics'
import React, {
    createContext,
    type PropsWithChildren,
    useCallback,
    useState,
} from 'react'
import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

interface MessageAction {
    label: string
    onPress: () => void
}

export type ShowMessage = (text: string, action?: MessageAction) => void

const MESSAGE_DURATION_MS = 6000
const TAB_BAR_CLEARANCE = 60

export const MessageContext = createContext<ShowMessage>(() => {})

export const MessageProvider: React.FC<PropsWithChildren> = ({ children }) => {
    const [message, setMessage] = useState<{
        id: number
        text: string
        action?: MessageAction
    }>({ id: 0, text: '' })
    const [isVisible, setIsVisible] = useState(false)
    useAnnouncement(isVisible ? message.text : null)

    const showMessage = useCallback<ShowMessage>((text, action) => {
        setMessage(({ id }) => ({ id: id + 1, text, action }))
        setIsVisible(true)
    }, [])

    return (
        <MessageContext value={showMessage}>
            {children}
            <Snackbar
                // A new key restarts the timeout for each message.
                key={message.id}
                visible={isVisible}
                duration={MESSAGE_DURATION_MS}
                action={
                    message.action && {
                        ...message.action,
                        textColor: darkColors.accent,
                        contentStyle: styles.action,
                    }
                }
                onDismiss={() => setIsVisible(false)}
                wrapperStyle={styles.wrapper}
                style={styles.snackbar}
            >
                <AppText style={styles.text}>{message.text}</AppText>
            </Snackbar>
        </MessageContext>
    )
}

const styles = StyleSheet.create({
    wrapper: { bottom: TAB_BAR_CLEARANCE, maxWidth: 560, alignSelf: 'center' },
    snackbar: { backgroundColor: '#424242', borderRadius: radii.tile },
    action: { minHeight: MIN_TOUCH_TARGET },
    text: { color: darkColors.text },
})
