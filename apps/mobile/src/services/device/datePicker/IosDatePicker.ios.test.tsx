import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { renderDatePicker } from '../test/renderDatePicker'
import { IosDatePicker } from './IosDatePicker'

jest.useFakeTimers()

function selectDate(date) {
    return fireEvent(screen.getByTestId('calendar'), 'change', {
        nativeEvent: { timestamp: date.getTime() },
    })
}

it('reports the selected date when it is confirmed', async () => {
    const { onPick } = await renderDatePicker(IosDatePicker)

    await selectDate(new Date(2027, 2, 28, 12))
    await userEvent.press(screen.getByRole('button', { name: 'OK' }))

    expect(onPick.mock.calls).toEqual([['2027-03-28']])
})

it('discards the selection when it is cancelled', async () => {
    const { onPick, onDismiss } = await renderDatePicker(IosDatePicker)

    await selectDate(new Date(2027, 2, 28, 12))
    await userEvent.press(screen.getByText('Cancel'))

    expect(onPick).not.toHaveBeenCalled()
    expect(onDismiss).toHaveBeenCalledTimes(1)
})

it.each([
    ['minDate', '2027-04-01'],
    ['maxDate', '2027-02-01'],
])('clamps the initial value to %s', async (propName, date) => {
    const { onPick } = await renderDatePicker(IosDatePicker, {
        [propName]: date,
    })

    await userEvent.press(screen.getByRole('button', { name: 'OK' }))

    expect(onPick).toHaveBeenCalledWith(date)
})

it('shows the date in the chosen language', async () => {
    await renderDatePicker(IosDatePicker, { language: 'de' })

    expect(screen.getByText('Mi., 10. März 2027')).toBeOnTheScreen()
})

it('labels its backdrop with cancelLabel', async () => {
    await renderDatePicker(IosDatePicker, { cancelLabel: 'Abbrechen' })

    expect(screen.getByTestId('modal-backdrop')).toHaveAccessibleName(
        'Abbrechen',
    )
})
