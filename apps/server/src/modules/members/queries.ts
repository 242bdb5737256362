import { hasPermission, type Member } from '@tapcrib/domain'
import type { MemberContext } from '../../context'
import { members } from '../../db/schema'

/** Returns all members by name, including removed ones, without the email addresses that the reader may not see. */
export async function listMembers({
    db,
    member: reader,
}: MemberContext): Promise<Member[]> {
    const rows = await db.select().from(members).orderBy(members.id)
    const canReadEmails = hasPermission(reader, 'readMemberEmails')
    return rows
        .map((row) =>
            canReadEmails || row.id === reader.id
                ? row
                : { ...row, email: null },
        )
        .sort((left, right) =>
            left.displayName.localeCompare(right.displayName, 'en'),
        )
}
