export const auth = {
    tagline: 'Tap a tool to see where it is and who has it.',
    email: 'Work email',
    emailHint: 'We will email you a 6-digit code. No password needed.',
    emailInvalid: 'Enter an email address like name@company.com',
    sendCode: 'Send code',
    signIn: 'Sign in',
    signOut: 'Sign out',
    code: 'Sign-in code',
    codeTitle: 'Check your email',
    codeText:
        'Enter the code that we sent to {{email}}. It is valid for {{minutes}} minutes.',
    codeInvalid: 'Code not valid',
    codeInvalidHint: 'Type the code from the newest email.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    codeResent: 'A new code is on its way.',
    expired: {
        title: 'Your session has ended',
        text: 'Sign in again. Unsent changes stay on this phone until then.',
    },
}
