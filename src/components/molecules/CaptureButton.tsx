import Icon from '@tonefall/components/atoms/Icon'
import Touchable from '@tonefall/components/atoms/Touchable'
import { useCaptureState } from '@tonefall/hooks/useCaptureState'
import { useRuntime } from '@tonefall/hooks/useRuntime'
import { useTheme } from '@tonefall/hooks/useTheme'
import { radii } from '@tonefall/theme/metrics'
import React from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

interface CaptureButtonProps {
    size: number
}

/** Starts and pauses the analyzer. */
const CaptureButton: React.FC<CaptureButtonProps> = ({ size }) => {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { analyzerEngine } = useRuntime()
    const { status } = useCaptureState()
    // An interrupted capture resumes by itself unless the user pauses it.
    const canPause =
        status === 'running' ||
        status === 'starting' ||
        status === 'interrupted'

    return (
        <Touchable
            aria-label={t(canPause ? 'analyzer.pause' : 'analyzer.start')}
            disabled={status === 'denied'}
            onPress={() =>
                canPause ? analyzerEngine.pause() : analyzerEngine.start()
            }
            style={[
                styles.button,
                { width: size, height: size, backgroundColor: colors.accent },
            ]}
        >
            <Icon
                name={canPause ? 'pause' : 'play'}
                size={28}
                color={colors.onAccent}
            />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
})

export default CaptureButton
