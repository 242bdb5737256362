import { normaliseSearchText, type VerifyCodeInput } from '@tapcrib/domain'
import { eq } from 'drizzle-orm'
import type { Dependencies } from '../../app'
import type { WriteContext } from '../../context'
import { users } from '../../db/schema'
import { runWithSignInCode } from '../auth/service'
import { findOtherOwner } from '../members/service'
import { deleteOrganisation } from '../organisations/service'
import { deleteAccount, lockMembership } from './deleteAccount'

const WEB_DEVICE_ID = 'web'

interface DeletionResult {
    hasAccount: boolean
    deletedOrgId?: string
}

/** The transaction is rolled back, so the same code is valid for the next attempt. */
export class OrganisationNameRequiredError extends Error {
    readonly organisationName: string

    constructor(organisationName: string) {
        super('typedName must be the name of the organisation')
        this.organisationName = organisationName
    }
}

/** Deletes an account without a session. A last owner's organisation is deleted too, if `typedName` is its name. */
export function deleteAccountWithCode(
    dependencies: Dependencies,
    input: VerifyCodeInput,
    typedName: string | undefined,
): Promise<DeletionResult> {
    return runWithSignInCode(dependencies, input, async ({ db, now }) => {
        const [user] = await db
            .select()
            .from(users)
            .where(eq(users.email, input.email))
        if (!user) {
            return { hasAccount: false }
        }
        const context = await lockMembership({ db, now, user }, WEB_DEVICE_ID)
        const deletedOrgId =
            context && (await deleteSolelyOwnedOrganisation(context, typedName))
        await deleteAccount({ db, now, user }, WEB_DEVICE_ID)
        return { hasAccount: true, deletedOrgId }
    })
}

/** Returns the organisation's id, or undefined if it has another owner and therefore stays. */
async function deleteSolelyOwnedOrganisation(
    context: WriteContext,
    typedName: string | undefined,
): Promise<string | undefined> {
    if (await findOtherOwner(context.db, context.member)) {
        return undefined
    }
    const { id, name } = context.organisation
    if (
        !typedName ||
        normaliseSearchText(typedName) !== normaliseSearchText(name)
    ) {
        throw new OrganisationNameRequiredError(name)
    }
    await deleteOrganisation(context, id)
    return id
}
