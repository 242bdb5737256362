import { getItemIcon } from './getItemIcon'

it.each([
    ['Kreissäge', 'Access', 'circular-saw'],
    ['ZX 400', 'Access', 'ladder'],
    ['ZX 400', '', 'tools'],
])('shows "%s" in category "%s" as %s', (name, category, expected) => {
    expect(getItemIcon({ name, category })).toBe(expected)
})

it.each([
    ['Drill with vacuum base', 'screwdriver'],
    ['Ladegerät für Säge', 'battery-charging'],
])('ignores the qualifier of "%s"', (name, expected) => {
    expect(getItemIcon({ name, category: '' })).toBe(expected)
})
