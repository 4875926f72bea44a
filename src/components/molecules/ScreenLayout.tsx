import { useScreenInsets } from '@tonefall/hooks/useScreenInsets'
import { CONTENT_COLUMN, spacing } from '@tonefall/theme/metrics'
import React, { type PropsWithChildren, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import MessageArea from './MessageArea'
import ScreenFrame from './ScreenFrame'
import ScreenHeader, { type ScreenHeaderProps } from './ScreenHeader'

interface ScreenLayoutProps extends PropsWithChildren<ScreenHeaderProps> {
    /** Puts the children in a padded, centred, scrolling column. Otherwise they fill the screen. */
    isScrollable?: boolean
    /** A wrapping row that stays visible below the content. */
    footer?: ReactNode
}

const ScreenLayout: React.FC<ScreenLayoutProps> = ({
    isScrollable,
    footer,
    children,
    ...headerProps
}) => {
    const bottomInset = useScreenInsets().bottom
    const isBottomEdgeOpen = isScrollable && !footer

    return (
        <ScreenFrame isBottomEdgeOpen={isBottomEdgeOpen}>
            <ScreenHeader {...headerProps} />
            <MessageArea bottomInset={isBottomEdgeOpen ? bottomInset : 0}>
                {isScrollable ? (
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[
                            styles.column,
                            styles.content,
                            isBottomEdgeOpen && {
                                paddingBottom: spacing.lg + bottomInset,
                            },
                        ]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
            </MessageArea>
            {footer && (
                <View style={[styles.column, styles.footer]}>{footer}</View>
            )}
        </ScreenFrame>
    )
}

const styles = StyleSheet.create({
    column: {
        ...CONTENT_COLUMN,
        paddingHorizontal: spacing.lg,
        gap: spacing.md,
    },
    content: { flexGrow: 1, paddingBottom: spacing.lg },
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: spacing.sm,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
    },
})

export default ScreenLayout
