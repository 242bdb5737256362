import { screen } from '@testing-library/react-native'
import { advanceTime } from './renderApp'

/** Presses the control with `name`, and waits for the requests and renders that follow. */
export async function pressControl({ user }, name, role = 'button') {
    await user.press(screen.getByRole(role, { name }))
    await advanceTime()
}
