import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { screen } from '@testing-library/react-native'
import { renderDatePicker } from '../test/renderDatePicker'
import { AndroidDatePicker } from './AndroidDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}))

function getDialog() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
}

it('opens the dialog with dates at local noon', async () => {
    await renderDatePicker(AndroidDatePicker, {
        minDate: '2027-03-01',
        maxDate: '2027-03-31',
    })

    expect(getDialog()).toMatchObject({
        value: new Date(2027, 2, 10, 12),
        minimumDate: new Date(2027, 2, 1, 12),
        maximumDate: new Date(2027, 2, 31, 12),
    })
})

it('reports the local calendar date', async () => {
    const { onPick } = await renderDatePicker(AndroidDatePicker)

    getDialog().onValueChange({}, new Date(2027, 2, 28, 23, 30))

    expect(onPick).toHaveBeenCalledWith('2027-03-28')
})

it.each(['onDismiss', 'onError'])(
    'reports %s as a dismissal',
    async (callbackName) => {
        const { onDismiss } = await renderDatePicker(AndroidDatePicker)

        getDialog()[callbackName]()

        expect(onDismiss).toHaveBeenCalledTimes(1)
    },
)

it('does not reopen the dialog when a callback changes', async () => {
    const props = await renderDatePicker(AndroidDatePicker)

    await screen.rerender(<AndroidDatePicker {...props} onPick={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

it('closes the dialog on unmount', async () => {
    await renderDatePicker(AndroidDatePicker)

    await screen.unmount()

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
})
