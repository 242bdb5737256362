export const en = {
    languageName: 'English',
    privacyLink: 'Privacy',
    deletionLink: 'Delete account',
    operator: 'Operator of this server',
    tag: {
        title: 'This is a Tapcrib tag',
        text: 'Open the app and sign in to see which tool it belongs to. Only members of the tool’s team can see it.',
        action: 'Open in Tapcrib',
        invalidTitle: 'This link is not valid',
        invalidText:
            'Hold your phone to the tag again, or scan it in the Tapcrib app.',
    },
    deletion: {
        title: 'Delete your Tapcrib account',
        consequencesHeading: 'What is deleted',
        consequences:
            'Your email address and sessions are erased at once, and you leave your organisation. Its audit log keeps your display name. The notes, reports and photos that you added stay until the organisation is deleted. The operator’s backups can hold deleted data for longer.',
        email: {
            text: 'You do not need the app for this. Enter the address that you sign in with, and confirm with the code that we send you.',
            label: 'Email address',
            action: 'Send code',
            invalid: 'Enter a valid email address.',
        },
        code: {
            formatText: (email: string): string =>
                `Enter the code that we sent to ${email}. Deleting the account cannot be undone.`,
            label: 'Code',
            action: 'Delete account',
            invalid:
                'Code not valid. Check it, or start again to get a new one.',
        },
        organisationName: {
            formatText: (name: string): string =>
                `You are the only owner of “${name}”. To keep the organisation, appoint another owner in the app first. If you go on, it is deleted for all of its members, with its sites, items, photos and audit log.`,
            label: 'Type the organisation’s name to confirm',
            action: 'Delete organisation and account',
            invalid: 'The name does not match.',
        },
        restart: 'Start again',
        rateLimited: 'Too many attempts. Try again later.',
        unavailable: 'That did not work. Try again in a moment.',
        deletedTitle: 'Account deleted',
        formatDeletedText: (email: string): string =>
            `The account of ${email} is deleted, and its sessions have ended.`,
        unknownTitle: 'No account found',
        formatUnknownText: (email: string): string =>
            `There is no account for ${email} on this server.`,
    },
}
