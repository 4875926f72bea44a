import type { ShareSheet } from '@tonefall/types/services'
import type Share from 'react-native-share'

export function createShareSheet(
    share: Pick<typeof Share, 'open'>,
): ShareSheet {
    return {
        async shareFiles(files) {
            const [{ uri, mimeType }] = files
            // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
            const uris =
                files.length === 1
                    ? { url: uri, type: mimeType }
                    : { urls: files.map(file => file.uri) }
            await share.open({ ...uris, failOnCancel: false })
        },
    }
}
