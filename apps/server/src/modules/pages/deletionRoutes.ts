import {
    createObjectSchema,
    isRecord,
    requestCodeSchema,
    stringField,
    verifyCodeSchema,
} from '@tapcrib/domain'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { validateInput } from '../../http/input'
import { prepareErrorReply } from '../../plugins/errorHandler'
import {
    deleteAccountWithCode,
    OrganisationNameRequiredError,
} from '../account/deleteAccountWithCode'
import { buildDeletionMail } from '../account/deletionMail'
import { enforceIpAddressLimit, sendSignInCode } from '../auth/service'
import { deleteOrganisationDirectory } from '../media/directories'
import {
    buildCodePage,
    buildEmailPage,
    buildOrganisationPage,
    buildResultPage,
} from './deletionPages'
import { selectLanguage, sendPage, type PageBuilder } from './layout'

const confirmationSchema = createObjectSchema({ organisationName: stringField })

export function registerDeletionRoutes(app: FastifyInstance): void {
    app.get(
        '/delete-account',
        { config: { access: 'public' } },
        (_request, reply) => sendPage(reply, buildEmailPage),
    )

    app.post(
        '/delete-account',
        { config: { access: 'public' }, errorHandler: sendFormError },
        async (request, reply) => {
            const handleForm = hasCodeField(request)
                ? confirmDeletion
                : requestCode
            return sendPage(reply, await handleForm(request))
        },
    )
}

async function requestCode(request: FastifyRequest): Promise<PageBuilder> {
    const { dependencies } = request.server
    const { email } = validateInput(requestCodeSchema, request.body)
    await enforceIpAddressLimit(dependencies, request.ip)
    await sendSignInCode(
        dependencies,
        { email, language: selectLanguage(request) },
        buildDeletionMail,
    )
    return (context) => buildCodePage(context, email)
}

async function confirmDeletion(request: FastifyRequest): Promise<PageBuilder> {
    const { dependencies } = request.server
    const input = validateInput(verifyCodeSchema, request.body)
    const typedName = validateInput(
        confirmationSchema,
        request.body,
    ).organisationName
    await enforceIpAddressLimit(dependencies, request.ip)
    try {
        const { hasAccount, deletedOrgId } = await deleteAccountWithCode(
            dependencies,
            input,
            typedName,
        )
        if (deletedOrgId) {
            await deleteOrganisationDirectory(request, deletedOrgId)
        }
        return ({ texts: { deletion } }) =>
            hasAccount
                ? buildResultPage(
                      deletion.deletedTitle,
                      deletion.formatDeletedText(input.email),
                  )
                : buildResultPage(
                      deletion.unknownTitle,
                      deletion.formatUnknownText(input.email),
                  )
    } catch (error) {
        if (!(error instanceof OrganisationNameRequiredError)) {
            throw error
        }
        return (context) =>
            buildOrganisationPage(
                context,
                input,
                error.organisationName,
                typedName,
            )
    }
}

function sendFormError(
    error: Error,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { code } = prepareErrorReply(error, request, reply)
    const email = isRecord(request.body) && request.body.email
    const buildPage = hasCodeField(request) ? buildCodePage : buildEmailPage
    sendPage(reply, (context) =>
        buildPage(context, typeof email === 'string' ? email : '', code),
    )
}

function hasCodeField({ body }: FastifyRequest): boolean {
    return isRecord(body) && 'code' in body
}
