import { render } from '@testing-library/react-native'
import { PaperProvider } from 'react-native-paper'

export async function renderDatePicker(DatePicker, overrides = {}) {
    const props = {
        value: '2027-03-10',
        language: 'en',
        confirmLabel: 'OK',
        cancelLabel: 'Cancel',
        onPick: jest.fn(),
        onDismiss: jest.fn(),
        ...overrides,
    }
    await render(<DatePicker {...props} />, { wrapper: PaperProvider })
    return props
}
