import type { ErrorCode, VerifyCodeInput } from '@tapcrib/domain'
import { html, type Html } from './html'
import { renderOperator, type PageContext, type WebPage } from './layout'

/** Each step has one visible field, named like the step. */
interface FormOptions {
    step: 'email' | 'code' | 'organisationName'
    text: string
    inputAttributes: Record<string, string>
    /** The values of the earlier steps. */
    hiddenValues?: Record<string, string>
    errorCode?: ErrorCode
}

export function buildEmailPage(
    context: PageContext,
    email = '',
    errorCode?: ErrorCode,
): WebPage {
    return buildFormPage(context, {
        step: 'email',
        text: context.texts.deletion.email.text,
        inputAttributes: { type: 'email', autocomplete: 'email', value: email },
        errorCode,
    })
}

export function buildCodePage(
    context: PageContext,
    email: string,
    errorCode?: ErrorCode,
): WebPage {
    return buildFormPage(context, {
        step: 'code',
        text: context.texts.deletion.code.formatText(email),
        inputAttributes: {
            inputmode: 'numeric',
            autocomplete: 'one-time-code',
        },
        hiddenValues: { email },
        errorCode,
    })
}

export function buildOrganisationPage(
    context: PageContext,
    { email, code }: VerifyCodeInput,
    organisationName: string,
    mismatchedName: string | undefined,
): WebPage {
    return buildFormPage(context, {
        step: 'organisationName',
        text: context.texts.deletion.organisationName.formatText(
            organisationName,
        ),
        inputAttributes: { autocomplete: 'off', value: mismatchedName ?? '' },
        hiddenValues: { email, code },
        errorCode: mismatchedName === undefined ? undefined : 'invalid_input',
    })
}

export function buildResultPage(title: string, text: string): WebPage {
    return {
        title,
        content: html`<div class="hero">
            <h1>${title}</h1>
            <p>${text}</p>
        </div>`,
    }
}

function buildFormPage(context: PageContext, options: FormOptions): WebPage {
    const { title, consequencesHeading, consequences, restart } =
        context.texts.deletion
    const details =
        options.step === 'email'
            ? html`<h2>${consequencesHeading}</h2>
                  <p>${consequences}</p>
                  ${renderOperator(context)}`
            : html`<a class="text-button" href="?lang=${context.language}">
                  ${restart}
              </a>`
    return {
        title,
        content: html`
            <h1>${title}</h1>
            <p>${options.text}</p>
            ${renderForm(context, options)} ${details}
        `,
    }
}

function renderForm(context: PageContext, options: FormOptions): Html {
    const { step, inputAttributes, hiddenValues = {}, errorCode } = options
    const { label, action } = context.texts.deletion[step]
    const hiddenInputs = Object.entries(hiddenValues).map(([name, value]) =>
        renderInput({ type: 'hidden', name, value }),
    )
    const input = renderInput({
        ...inputAttributes,
        id: step,
        name: step,
        required: '',
        ...(errorCode && {
            'aria-invalid': 'true',
            'aria-describedby': 'error',
        }),
    })
    return html`<form method="post">
        ${hiddenInputs}
        <label for="${step}">${label}</label>
        ${input} ${renderError(context, options)}
        <button class="${step === 'email' ? 'button' : 'button danger'}">
            ${action}
        </button>
    </form>`
}

function renderInput(attributes: Record<string, string>): Html {
    const pairs = Object.entries(attributes).map(
        ([name, value]) => html` ${name}="${value}"`,
    )
    return html`<input ${pairs} />`
}

function renderError(
    { texts: { deletion } }: PageContext,
    { step, errorCode }: FormOptions,
): Html | undefined {
    if (!errorCode) {
        return undefined
    }
    const messageByCode: Partial<Record<ErrorCode, string>> = {
        invalid_input: deletion[step].invalid,
        unauthorized: deletion[step].invalid,
        rate_limited: deletion.rateLimited,
    }
    const message = messageByCode[errorCode] ?? deletion.unavailable
    return html`<p id="error" class="alert" role="alert">${message}</p>`
}
