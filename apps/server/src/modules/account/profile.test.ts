import { describe, expect, it } from 'vitest'
import { readRows, signInUser } from '../../test/client'
import { addMember, createOwner } from '../../test/fixtures'
import { createTestServer } from '../../test/testServer'

const server = await createTestServer()

describe('GET /me', () => {
    it('returns nulls without a membership', async () => {
        const user = await signInUser(server)

        expect((await user.get('/me')).body).toEqual({
            member: null,
            organisation: null,
        })
    })

    it.each([
        ['2027-03-27T12:00:00Z', 60],
        ['2027-03-28T12:00:00Z', 120],
    ])(
        'returns the membership with the UTC offset at %s',
        async (timestamp, utcOffsetMinutes) => {
            const owner = await createOwner(server)

            server.setTime(timestamp)

            expect((await owner.get('/me')).body).toEqual({
                member: owner.member,
                organisation: owner.organisation,
                utcOffsetMinutes,
            })
        },
    )
})

describe('PATCH /me', () => {
    it('changes the display name', async () => {
        const owner = await createOwner(server)

        const response = await owner.patch('/me', { displayName: 'Sam Koch' })

        expect(response.body.member.displayName).toBe('Sam Koch')
        expect((await owner.get('/me')).body).toEqual(response.body)
    })

    it('logs the old and new display name', async () => {
        const owner = await createOwner(server)
        const worker = await addMember(server, owner, 'site')

        await worker.patch('/me', { displayName: 'Sam Koch' })

        expect(
            await readRows(owner, '/events', { type: 'member_edited' }),
        ).toMatchObject([
            {
                holderId: worker.member.id,
                changes: [
                    {
                        field: 'displayName',
                        oldValue: 'Sam Weber',
                        newValue: 'Sam Koch',
                    },
                ],
            },
        ])
    })
})
