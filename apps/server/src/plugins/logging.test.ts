import { DrizzleQueryError } from 'drizzle-orm'
import { expect, it } from 'vitest'
import { serialiseError } from './logging'

it('logs a failed query without its parameters or row values', () => {
    const cause = Object.assign(new Error('duplicate key'), {
        code: '23505',
        detail: 'Key (code)=(K7M2P9QX)',
    })

    const logged = serialiseError(
        new DrizzleQueryError(
            'insert into invites values ($1)',
            ['K7M2P9QX'],
            cause,
        ),
    )

    expect(logged).toMatchObject({
        message: expect.stringContaining('insert into invites'),
        cause: { code: '23505' },
    })
    expect(JSON.stringify(logged)).not.toContain('K7M2P9QX')
})

it('logs an SMTP refusal without the recipient', () => {
    const error = Object.assign(
        new Error('Recipient command failed: 550 <kim@example.com> is unknown'),
        { command: 'RCPT TO', responseCode: 550 },
    )

    const logged = serialiseError(error)

    expect(logged.message).toBe('SMTP command RCPT TO failed with status 550')
    expect(JSON.stringify(logged)).not.toContain('kim@example.com')
})
