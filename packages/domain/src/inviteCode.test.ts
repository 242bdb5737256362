import { expect, it } from 'vitest'
import {
    formatInviteCode,
    INVITE_CODE_ALPHABET,
    normaliseInviteCode,
} from './inviteCode'

it('omits look-alike characters from the alphabet', () => {
    expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL]/)
})

it('normalises letter case, spaces and hyphens', () => {
    expect(normaliseInviteCode(' k7mq-2 xpd ')).toBe('K7MQ2XPD')
})

it('formats a code as two groups', () => {
    expect(formatInviteCode('K7MQ2XPD')).toBe('K7MQ-2XPD')
})
