import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useIsLandscape } from '@tonefall/hooks/useIsLandscape'
import { CONTENT_COLUMN, spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import CaptureGate from './CaptureGate'
import CaptureNotice from './CaptureNotice'
import ReferencePitchChip from './ReferencePitchChip'

interface TunerPageProps extends PropsWithChildren {
    /** Above the children, or left of them in landscape. */
    display: ReactNode
    notice?: ReactNode
    /** Beside the reference pitch. They also work without the microphone. */
    controls?: ReactNode
}

/** The layout and the capture states that both tuner modes share. */
const TunerPage: React.FC<TunerPageProps> = ({
    display,
    notice,
    controls,
    children,
}) => {
    const isLandscape = useIsLandscape()
    const { status } = useCaptureState()
    const isGated = status === 'denied' || status === 'failed'
    const controlRow = (
        <View style={styles.controls}>
            <ReferencePitchChip />
            {controls}
        </View>
    )

    return (
        <ScrollView
            contentContainerStyle={[
                styles.page,
                !isLandscape && styles.portrait,
            ]}
        >
            {!isGated && <CaptureNotice />}
            {notice}
            <CaptureGate>
                {isLandscape ? (
                    <View style={styles.columns}>
                        <View style={styles.column}>{display}</View>
                        <View style={styles.column}>
                            {children}
                            {controlRow}
                        </View>
                    </View>
                ) : (
                    <>
                        {display}
                        {children}
                    </>
                )}
            </CaptureGate>
            {(isGated || !isLandscape) && controlRow}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    page: {
        flexGrow: 1,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
    },
    portrait: {
        ...CONTENT_COLUMN,
    },
    columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
    column: { flex: 1, gap: spacing.sm },
    controls: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
    },
})

export default TunerPage
