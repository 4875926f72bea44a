import Card from '@tonefall/components/atoms/Card'
import React, { Children, Fragment, type PropsWithChildren } from 'react'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'

/** A card of rows with a divider between them. */
const RowCard: React.FC<PropsWithChildren> = ({ children }) => (
    <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
            <Fragment key={rowIndex}>
                {rowIndex > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
)

const styles = StyleSheet.create({
    card: { paddingVertical: 0 },
})

export default RowCard
