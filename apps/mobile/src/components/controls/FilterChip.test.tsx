import { render, screen } from '@testing-library/react-native'
import { FilterChip } from './FilterChip'

it('is not reported as disabled without onPress', async () => {
    await render(
        <FilterChip label="Main yard" accessibilityLabel="Home site" />,
    )

    expect(screen.getByLabelText('Home site')).toBeEnabled()
})
