import { parseIsoDate } from '@tapcrib/domain'
import { max } from 'date-fns/max'
import { min } from 'date-fns/min'
import type { DatePickerProps } from '../../system'

interface PickerDates {
    value: Date
    minimumDate?: Date
    maximumDate?: Date
}

/** `value` is clamped, because confirming without a selection returns it. */
export function getPickerDates({
    value,
    minDate,
    maxDate,
}: Pick<DatePickerProps, 'value' | 'minDate' | 'maxDate'>): PickerDates {
    const dates: PickerDates = { value: parseIsoDate(value) }
    if (minDate) {
        dates.minimumDate = parseIsoDate(minDate)
        dates.value = max([dates.value, dates.minimumDate])
    }
    if (maxDate) {
        dates.maximumDate = parseIsoDate(maxDate)
        dates.value = min([dates.value, dates.maximumDate])
    }
    return dates
}
