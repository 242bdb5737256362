import { SIGN_IN_CODE_VALID_MINUTES, type Language } from '@tapcrib/domain'
import type { Mail } from '../../mailer'

export function buildSignInMail(
    to: string,
    code: string,
    language: Language,
): Mail {
    const { subject, paragraphs } = {
        en: {
            subject: `${code} is your Tapcrib sign-in code`,
            paragraphs: [
                `Your Tapcrib sign-in code is ${code}.`,
                `Enter it in the app within ${SIGN_IN_CODE_VALID_MINUTES} minutes. It works once.`,
                'If you did not ask for this code, you can ignore this email.',
            ],
        },
        de: {
            subject: `${code} ist dein Anmeldecode für Tapcrib`,
            paragraphs: [
                `Dein Anmeldecode für Tapcrib lautet ${code}.`,
                `Gib ihn innerhalb von ${SIGN_IN_CODE_VALID_MINUTES} Minuten in der App ein. Er gilt nur einmal.`,
                'Wenn du diesen Code nicht angefordert hast, kannst du diese E-Mail ignorieren.',
            ],
        },
    }[language]
    return { to, subject, text: paragraphs.join('\n\n') }
}
