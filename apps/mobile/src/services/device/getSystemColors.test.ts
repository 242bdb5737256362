import { getSystemColors } from './getSystemColors'

let mockHasDynamicColor

jest.mock('@expo/ui/jetpack-compose', () => ({
    get isDynamicColorAvailable() {
        return mockHasDynamicColor
    },
    getMaterialColors: ({ scheme }) =>
        new Proxy(
            {
                primary: scheme === 'dark' ? '#AACCAAFF' : '#226622FF',
                surfaceContainerLow: '#F0F5F0FF',
            },
            { get: (palette, role) => palette[role] ?? '#808080FF' },
        ),
}))

beforeEach(() => {
    mockHasDynamicColor = true
})

it('returns null before Android 12', () => {
    mockHasDynamicColor = false

    expect(getSystemColors('light')).toBeNull()
})

it.each([
    ['light', '#226622'],
    ['dark', '#AACCAA'],
])('returns the %s wallpaper colours without alpha', (scheme, expected) => {
    expect(getSystemColors(scheme).primary).toBe(expected)
})

it('maps surface containers to elevation levels', () => {
    expect(getSystemColors('light').elevation.level1).toBe('#F0F5F0')
})
