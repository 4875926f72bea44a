import { useFocusEffect, useIsFocused } from '@react-navigation/native'
import AppText from '@tonefall/components/atoms/AppText'
import { LatestMessageContext } from '@tonefall/context/message-context'
import { darkColors } from '@tonefall/theme/colors'
import { MIN_TOUCH_TARGET, radii } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren, useCallback, useContext } from 'react'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'

const MESSAGE_DURATION_MS = 6000

interface MessageAreaProps extends PropsWithChildren {
    /** The height at the bottom of the area that the home indicator covers. */
    bottomInset?: number
}

/**
 * Shows the snackbar over a screen's content, so that it covers neither the main
 * action nor the playback bar below. Leaving the screen dismisses the message.
 */
const MessageArea: React.FC<MessageAreaProps> = ({
    bottomInset = 0,
    children,
}) => {
    const isFocused = useIsFocused()
    const { message, hideMessage } = useContext(LatestMessageContext)
    useFocusEffect(useCallback(() => hideMessage, [hideMessage]))

    return (
        <View style={styles.area}>
            {children}
            {isFocused && (
                <Snackbar
                    // A new key restarts the timeout for each message.
                    key={message.id}
                    visible={message.isVisible}
                    duration={MESSAGE_DURATION_MS}
                    action={
                        message.action && {
                            ...message.action,
                            textColor: darkColors.accent,
                            contentStyle: styles.action,
                        }
                    }
                    onDismiss={hideMessage}
                    wrapperStyle={[
                        styles.wrapper,
                        { paddingBottom: bottomInset },
                    ]}
                    style={styles.snackbar}
                >
                    <AppText style={styles.text}>{message.text}</AppText>
                </Snackbar>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    area: { flex: 1 },
    wrapper: { maxWidth: 560, alignSelf: 'center', paddingHorizontal: 0 },
    snackbar: { backgroundColor: '#424242', borderRadius: radii.tile },
    action: { minHeight: MIN_TOUCH_TARGET },
    text: { color: darkColors.text },
})

export default MessageArea
