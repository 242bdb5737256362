import DateTimePicker from '@react-native-community/datetimepicker'
import { formatIsoDate } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import {
    Modal,
    ScrollView,
    StyleSheet,
    useWindowDimensions,
} from 'react-native'
import {
    Button,
    Dialog,
    Modal as PaperModal,
    useTheme,
} from 'react-native-paper'
import type { DatePickerProps } from '../../system'
import { getPickerDates } from './getPickerDates'

const MAX_WIDTH = 344
const MAX_HEIGHT_RATIO = 0.85

export function IosDatePicker({
    value,
    minDate,
    maxDate,
    language,
    confirmLabel,
    cancelLabel,
    onPick,
    onDismiss,
}: DatePickerProps): ReactNode {
    const theme = useTheme()
    const [selectedDate, setSelectedDate] = useState(value)
    const dates = getPickerDates({ value: selectedDate, minDate, maxDate })
    // On iOS, Paper applies `maxWidth` and `maxHeight` to an inner view, where a percentage is wrong.
    const { width, height } = useWindowDimensions()
    const size = {
        width: Math.min(width, MAX_WIDTH),
        maxHeight: height * MAX_HEIGHT_RATIO,
    }

    // A native Modal shows above a transparentModal route; the root Portal does not.
    return (
        <Modal transparent animationType="fade" onRequestClose={onDismiss}>
            <PaperModal
                visible
                overlayAccessibilityLabel={cancelLabel}
                onDismiss={onDismiss}
                contentContainerStyle={[
                    styles.dialog,
                    size,
                    { backgroundColor: theme.colors.elevation.level3 },
                ]}
            >
                <Dialog.Title
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.title}
                >
                    {dates.value.toLocaleDateString(language, {
                        weekday: 'short',
                        day: 'numeric',
                        month: 'short',
                        year: 'numeric',
                    })}
                </Dialog.Title>
                <Dialog.ScrollArea style={styles.scrollArea}>
                    <ScrollView
                        alwaysBounceVertical={false}
                        contentContainerStyle={styles.calendar}
                    >
                        <DateTimePicker
                            {...dates}
                            testID="calendar"
                            mode="date"
                            display="inline"
                            locale={language}
                            accentColor={theme.colors.primary}
                            themeVariant={theme.dark ? 'dark' : 'light'}
                            onValueChange={(_event, date) => {
                                setSelectedDate(formatIsoDate(date))
                            }}
                        />
                    </ScrollView>
                </Dialog.ScrollArea>
                <Dialog.Actions style={styles.actions}>
                    <Button contentStyle={styles.button} onPress={onDismiss}>
                        {cancelLabel}
                    </Button>
                    <Button
                        contentStyle={styles.button}
                        onPress={() => {
                            onPick(formatIsoDate(dates.value))
                        }}
                    >
                        {confirmLabel}
                    </Button>
                </Dialog.Actions>
            </PaperModal>
        </Modal>
    )
}

const styles = StyleSheet.create({
    // The calendar needs a width of 320, which leaves no margin on small phones.
    dialog: { alignSelf: 'center', borderRadius: 28 },
    title: { marginTop: 24 },
    scrollArea: { paddingHorizontal: 0, marginBottom: 8 },
    calendar: { alignItems: 'center' },
    actions: { flexWrap: 'wrap', paddingHorizontal: 12, paddingBottom: 12 },
    button: { minHeight: 48, minWidth: 64 },
})
