import { formatIsoDate, parseIsoDate } from '@tapcrib/domain'
import type { DatePickerProps } from '@tapcrib/mobile/services/system'
import { addMonths } from 'date-fns/addMonths'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { useState, type ReactNode } from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { Button, Dialog, IconButton, Text } from 'react-native-paper'
import { MonthGrid } from './MonthGrid'

/** A calendar dialog. Each day is a button that is labelled with its `YYYY-MM-DD` date. */
export function DatePicker({
    value,
    minDate = '1000-01-01',
    maxDate = '9999-12-31',
    language,
    confirmLabel,
    cancelLabel,
    onPick,
    onDismiss,
}: DatePickerProps): ReactNode {
    const [selectedDate, setSelectedDate] = useState(value)
    const [month, setMonth] = useState(() => startOfMonth(parseIsoDate(value)))

    return (
        <Modal transparent onRequestClose={onDismiss}>
            <Dialog visible onDismiss={onDismiss} testID="date-picker">
                <Dialog.Title>
                    {parseIsoDate(selectedDate).toLocaleDateString(language, {
                        weekday: 'short',
                        day: 'numeric',
                        month: 'short',
                    })}
                </Dialog.Title>
                <View style={styles.monthRow}>
                    <Text variant="titleSmall" style={styles.monthName}>
                        {month.toLocaleDateString(language, {
                            month: 'long',
                            year: 'numeric',
                        })}
                    </Text>
                    <IconButton
                        icon="chevron-left"
                        accessibilityLabel="Previous month"
                        disabled={formatIsoDate(month) <= minDate}
                        onPress={() => {
                            setMonth(addMonths(month, -1))
                        }}
                    />
                    <IconButton
                        icon="chevron-right"
                        accessibilityLabel="Next month"
                        disabled={formatIsoDate(endOfMonth(month)) >= maxDate}
                        onPress={() => {
                            setMonth(addMonths(month, 1))
                        }}
                    />
                </View>
                <MonthGrid
                    month={month}
                    selectedDate={selectedDate}
                    minDate={minDate}
                    maxDate={maxDate}
                    language={language}
                    onSelect={setSelectedDate}
                />
                <Dialog.Actions>
                    <Button onPress={onDismiss}>{cancelLabel}</Button>
                    <Button
                        testID="date-picker-confirm"
                        onPress={() => {
                            onPick(selectedDate)
                        }}
                    >
                        {confirmLabel}
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Modal>
    )
}

const styles = StyleSheet.create({
    monthRow: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 24,
        paddingRight: 8,
    },
    monthName: { flex: 1 },
})
