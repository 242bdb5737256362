import { formatIsoDate, type IsoDate } from '@tapcrib/domain'
import { addDays } from 'date-fns/addDays'
import { isSameMonth } from 'date-fns/isSameMonth'
import { startOfISOWeek } from 'date-fns/startOfISOWeek'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'

const COLUMN_COUNT = 7
const ROW_COUNT = 6

interface MonthGridProps {
    /** The first day of the month. */
    readonly month: Date
    readonly selectedDate: IsoDate
    readonly minDate: IsoDate
    readonly maxDate: IsoDate
    readonly language: string
    readonly onSelect: (date: IsoDate) => void
}

export function MonthGrid({
    month,
    selectedDate,
    minDate,
    maxDate,
    language,
    onSelect,
}: MonthGridProps): ReactNode {
    const { colors } = useTheme()
    const days = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) =>
        addDays(startOfISOWeek(month), index),
    )

    function renderDay(day: Date): ReactNode {
        const date = formatIsoDate(day)
        const isSelected = date === selectedDate
        const isDisabled = date < minDate || date > maxDate
        return (
            <Pressable
                role="button"
                aria-label={date}
                aria-selected={isSelected}
                disabled={isDisabled}
                onPress={() => {
                    onSelect(date)
                }}
                style={[
                    styles.day,
                    isSelected && { backgroundColor: colors.primary },
                    isDisabled && styles.disabled,
                ]}
            >
                <Text
                    variant="bodyMedium"
                    style={isSelected && { color: colors.onPrimary }}
                >
                    {day.getDate()}
                </Text>
            </Pressable>
        )
    }

    return (
        <View style={styles.grid}>
            {days.slice(0, COLUMN_COUNT).map((day) => (
                <View key={day.getDay()} style={styles.cell}>
                    <Text variant="labelMedium">
                        {day.toLocaleDateString(language, {
                            weekday: 'narrow',
                        })}
                    </Text>
                </View>
            ))}
            {days.map((day) => (
                <View key={day.getTime()} style={styles.cell}>
                    {isSameMonth(day, month) && renderDay(day)}
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 12 },
    cell: {
        width: '14.28%',
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
    },
    day: {
        width: 40,
        height: 40,
        borderRadius: 20,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: 0.38 },
})
