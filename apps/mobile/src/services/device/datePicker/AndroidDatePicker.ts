import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { formatIsoDate } from '@tapcrib/domain'
import { useEffect, useEffectEvent } from 'react'
import type { DatePickerProps } from '../../system'
import { getPickerDates } from './getPickerDates'

/** The system dialog. Its calendar uses the phone's language. */
export function AndroidDatePicker(props: DatePickerProps): null {
    const { confirmLabel, cancelLabel, onPick, onDismiss } = props

    const openDialog = useEffectEvent(
        (onClose: (date: Date | null) => void) => {
            function handleDismiss(): void {
                onClose(null)
            }
            DateTimePickerAndroid.open({
                ...getPickerDates(props),
                mode: 'date',
                positiveButton: { label: confirmLabel },
                negativeButton: { label: cancelLabel },
                onValueChange: (_event, date) => {
                    onClose(date)
                },
                onDismiss: handleDismiss,
                onError: handleDismiss,
            })
        },
    )

    const reportResult = useEffectEvent((date: Date | null) => {
        if (date) {
            onPick(formatIsoDate(date))
        } else {
            onDismiss()
        }
    })

    useEffect(() => {
        let isOpen = true
        openDialog((date) => {
            if (isOpen) {
                isOpen = false
                reportResult(date)
            }
        })
        return () => {
            if (isOpen) {
                isOpen = false
                void DateTimePickerAndroid.dismiss('date')
            }
        }
    }, [])

    return null
}
