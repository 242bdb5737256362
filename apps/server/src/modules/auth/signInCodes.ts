import { randomInt, randomUUID } from 'node:crypto'
import {
    MAX_SIGN_IN_ATTEMPT_COUNT,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_VALID_MINUTES,
    type VerifyCodeInput,
} from '@tapcrib/domain'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import type { TransactionContext } from '../../context'
import { signInCodes } from '../../db/schema'
import { hashText } from '../../hashText'

export function generateSignInCode(): string {
    return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
        SIGN_IN_CODE_LENGTH,
        '0',
    )
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(
    { db, now }: TransactionContext,
    { email, code }: VerifyCodeInput,
): Promise<void> {
    const salt = randomUUID()
    const values = {
        email,
        salt,
        codeHash: hashText(salt + code),
        attemptCount: 0,
        expiresAt: addMinutes(now, SIGN_IN_CODE_VALID_MINUTES).toISOString(),
    }
    await db
        .insert(signInCodes)
        .values(values)
        .onConflictDoUpdate({ target: signInCodes.email, set: values })
}

/** Counts an attempt, and deletes the stored code and returns true if `code` matches it. */
export async function consumeSignInCode(
    { db, now }: TransactionContext,
    { email, code }: VerifyCodeInput,
): Promise<boolean> {
    // The row lock of this update serialises concurrent attempts.
    const [storedCode] = await db
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(
            and(
                eq(signInCodes.email, email),
                gt(signInCodes.expiresAt, now),
                lt(signInCodes.attemptCount, MAX_SIGN_IN_ATTEMPT_COUNT),
            ),
        )
        .returning()
    if (!storedCode) {
        return false
    }
    const isMatch = hashText(storedCode.salt + code) === storedCode.codeHash
    if (isMatch) {
        await db.delete(signInCodes).where(eq(signInCodes.email, email))
    }
    return isMatch
}
