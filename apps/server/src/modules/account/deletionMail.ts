import { SIGN_IN_CODE_VALID_MINUTES, type Language } from '@tapcrib/domain'
import type { Mail } from '../../mailer'

export function buildDeletionMail(
    to: string,
    code: string,
    language: Language,
): Mail {
    const content = {
        en: {
            subject: `${code} is the code to delete your Tapcrib account`,
            text:
                `To delete your Tapcrib account, enter the code ${code} on the web page within ${SIGN_IN_CODE_VALID_MINUTES} minutes.\n\n` +
                'If you did not ask for this, ignore this email and do not share the code. Your account stays as it is.',
        },
        de: {
            subject: `${code} ist der Code zum Löschen deines Tapcrib-Kontos`,
            text:
                `Um dein Tapcrib-Konto zu löschen, gib den Code ${code} innerhalb von ${SIGN_IN_CODE_VALID_MINUTES} Minuten auf der Webseite ein.\n\n` +
                'Wenn du das nicht angefordert hast, ignoriere diese E-Mail und gib den Code nicht weiter. Dein Konto bleibt bestehen.',
        },
    }[language]
    return { to, ...content }
}
