import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { StyleSheet } from 'react-native'

import AppText from './AppText'

interface SectionTitleProps {
    title: string
}

const SectionTitle: React.FC<SectionTitleProps> = ({ title }) => (
    <AppText
        role="heading"
        variant="sectionTitle"
        color="accent"
        style={styles.title}
    >
        {title}
    </AppText>
)

const styles = StyleSheet.create({
    title: { marginTop: spacing.sm, marginBottom: -spacing.xs },
})

export default SectionTitle
