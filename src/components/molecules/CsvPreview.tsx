import AppText from '@tonefall/components/atoms/AppText'
import Card from '@tonefall/components/atoms/Card'
import type { CsvRow } from '@tonefall/services/data/csv-file'
import { TABULAR_FIGURES } from '@tonefall/theme/fonts'
import { spacing } from '@tonefall/theme/metrics'
import React from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

interface CsvPreviewProps {
    header: string[]
    rows: CsvRow[]
}

/** Shows cells as the file holds them, not in the app's number format. */
const CsvPreview: React.FC<CsvPreviewProps> = ({ header, rows }) => (
    <Card style={styles.card}>
        <ScrollView horizontal contentContainerStyle={styles.columns}>
            {header.map((columnName, columnIndex) => (
                <View accessible key={columnName} style={styles.column}>
                    <AppText variant="control" color="secondaryAccent">
                        {columnName}
                    </AppText>
                    {rows.map((row, rowIndex) => (
                        <AppText
                            key={rowIndex}
                            variant="caption"
                            style={styles.cell}
                        >
                            {row[columnIndex]}
                        </AppText>
                    ))}
                </View>
            ))}
        </ScrollView>
    </Card>
)

const styles = StyleSheet.create({
    card: { padding: 0 },
    columns: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
    column: { flexGrow: 1, gap: spacing.sm },
    cell: TABULAR_FIGURES,
})

export default CsvPreview
