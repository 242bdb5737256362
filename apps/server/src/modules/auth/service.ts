import type {
    RequestCodeInput,
    SignInResponse,
    VerifyCodeInput,
} from '@tapcrib/domain'
import { minutesInDay } from 'date-fns/constants'
import type { Dependencies } from '../../app'
import type { TransactionContext } from '../../context'
import { runUnrestrictedTransaction } from '../../db/rowSecurity'
import { HttpError, UnauthorizedError } from '../../http/errors'
import { findActiveMemberOfUser, upsertUser } from '../account/queries'
import {
    consumeRateLimit,
    deleteRateLimitHits,
    type RateLimit,
} from '../rateLimits/service'
import { createSession } from './sessions'
import {
    consumeSignInCode,
    generateSignInCode,
    storeSignInCode,
} from './signInCodes'
import { buildSignInMail } from './signInMail'

const IP_ADDRESS_LIMIT: RateLimit = {
    name: 'sign-in requests per IP address',
    maxCount: 300,
    windowMinutes: 15,
}
const CODE_LIMIT: RateLimit = {
    name: 'sign-in codes per email address',
    maxCount: 5,
    windowMinutes: 15,
}
const DAILY_CODE_LIMIT: RateLimit = {
    ...CODE_LIMIT,
    maxCount: 20,
    windowMinutes: minutesInDay,
}

function runWithoutSession<Result>(
    { pool, clock }: Dependencies,
    work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
    return runUnrestrictedTransaction(pool, (db) =>
        work({ db, now: clock.getNow().toISOString() }),
    )
}

export async function enforceIpAddressLimit(
    dependencies: Dependencies,
    ipAddress: string,
): Promise<void> {
    await runWithoutSession(dependencies, (context) =>
        consumeRateLimit(context, IP_ADDRESS_LIMIT, ipAddress),
    )
}

/** Holds no database connection while it sends. A failed send keeps the previous code and counts against no limit. */
export async function sendSignInCode(
    dependencies: Dependencies,
    { email, language = 'en' }: RequestCodeInput,
    buildMail = buildSignInMail,
): Promise<void> {
    const hitIds = await runWithoutSession(dependencies, async (context) => [
        await consumeRateLimit(context, DAILY_CODE_LIMIT, email),
        await consumeRateLimit(context, CODE_LIMIT, email),
    ])
    const code = generateSignInCode()
    try {
        await dependencies.mailer.sendMail(buildMail(email, code, language))
    } catch (cause) {
        await runWithoutSession(dependencies, ({ db }) =>
            deleteRateLimitHits(db, hitIds),
        )
        throw new HttpError(
            {
                code: 'unavailable',
                message: 'The mail server did not accept the message',
            },
            { cause },
        )
    }
    await runWithoutSession(dependencies, (context) =>
        storeSignInCode(context, { email, code }),
    )
}

export function verifySignInCode(
    dependencies: Dependencies,
    input: VerifyCodeInput,
): Promise<SignInResponse> {
    return runWithSignInCode(dependencies, input, async (context) => {
        const userId = await upsertUser(context, input.email)
        return {
            token: await createSession(context, userId),
            member: await findActiveMemberOfUser(context.db, userId),
        }
    })
}

/** Consumes the code and runs `work` in one unrestricted transaction. Throws a 401 for an invalid code. */
export async function runWithSignInCode<Result extends object>(
    dependencies: Dependencies,
    input: VerifyCodeInput,
    work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
    const result = await runWithoutSession(dependencies, async (context) =>
        (await consumeSignInCode(context, input)) ? work(context) : null,
    )
    // Throwing inside the transaction would roll back the attempt count.
    if (!result) {
        throw new UnauthorizedError('code is wrong, used or expired')
    }
    return result
}
