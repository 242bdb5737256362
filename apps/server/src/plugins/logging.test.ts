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
