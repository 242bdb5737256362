import { expect, it } from 'vitest'
import { parseSettings } from './settings'
import { formatSummary } from './summary'

it('names LAN_ADDRESS without a network', () => {
    expect(formatSummary(parseSettings({}, {}))).toContain('set LAN_ADDRESS')
})
