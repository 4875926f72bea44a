import {
    MessageContext,
    type ShowMessage,
} from '@tonefall/context/message-context'
import { useContext } from 'react'

/** Returns a function that shows a snackbar. */
export function useMessage(): ShowMessage {
    return useContext(MessageContext)
}
