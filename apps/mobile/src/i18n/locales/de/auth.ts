import type { auth as english } from '../en/auth'

export const auth: typeof english = {
    tagline: 'Werkzeug scannen und sehen, wo es ist und wer es hat.',
    email: 'Berufliche E-Mail',
    emailHint: 'Wir schicken dir einen 6-stelligen Code. Kein Passwort nötig.',
    emailInvalid: 'Gib eine Adresse wie name@firma.de ein',
    sendCode: 'Code senden',
    signIn: 'Anmelden',
    signOut: 'Abmelden',
    code: 'Anmeldecode',
    codeTitle: 'Schau in dein Postfach',
    codeText:
        'Gib den Code ein, den wir an {{email}} geschickt haben. Er gilt {{minutes}} Minuten.',
    codeInvalid: 'Code ungültig',
    codeInvalidHint: 'Gib den Code aus der neuesten E-Mail ein.',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s',
    codeResent: 'Ein neuer Code ist unterwegs.',
    expired: {
        title: 'Deine Sitzung ist abgelaufen',
        text: 'Melde dich erneut an. Ungesendete Änderungen bleiben bis dahin auf diesem Handy.',
    },
}
