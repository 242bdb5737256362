import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../components/AppText'
import { TonalCard } from '../../components/layout/TonalCard'
import { RADIUS, useAppTheme } from '../../theme/theme'

/** A decorative picture of a file that can be imported. */
export function ExampleSheet(): ReactNode {
    const { t } = useTranslation()
    const { colors } = useAppTheme()
    const rows = t('itemImport.file.example', { returnObjects: true })

    return (
        <TonalCard
            style={[
                styles.card,
                { backgroundColor: colors.secondaryContainer },
            ]}
        >
            <View aria-hidden style={styles.sheet}>
                {rows.map((cells, index) => (
                    <ExampleRow
                        key={cells.join()}
                        cells={cells}
                        isHeader={index === 0}
                    />
                ))}
            </View>
        </TonalCard>
    )
}

interface ExampleRowProps {
    readonly cells: string[]
    readonly isHeader: boolean
}

function ExampleRow({ cells, isHeader }: ExampleRowProps): ReactNode {
    const { colors } = useAppTheme()
    const cellColors = isHeader
        ? { backgroundColor: colors.primary, color: colors.onPrimary }
        : { backgroundColor: colors.background }

    return (
        <View style={styles.row}>
            {cells.map((cell, index) => (
                <AppText
                    key={cell}
                    variant={isHeader ? 'labelMedium' : 'bodySmall'}
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[
                        styles.cell,
                        index === 0 && styles.nameCell,
                        cellColors,
                    ]}
                >
                    {cell}
                </AppText>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    card: { padding: 16 },
    sheet: { gap: 1, borderRadius: RADIUS.field, overflow: 'hidden' },
    row: { flexDirection: 'row', gap: 1 },
    cell: { flex: 2, padding: 8 },
    nameCell: { flex: 3 },
})
