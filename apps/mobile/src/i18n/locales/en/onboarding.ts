export const onboarding = {
    title: 'Create or join',
    signedInAs: 'You are signed in as {{email}}.',
    displayName: 'Your name',
    displayNameHint: 'Your team sees it on the tools that you hold.',
    removed: {
        title: 'You are no longer a member',
        text: 'You were removed from the organisation, or it was deleted. A new invite lets you join again.',
    },
    create: {
        title: 'Create organisation',
        summary: 'Set up Tapcrib for your company',
        intro: 'You will be its owner. You can add sites and invite your crew afterwards.',
        name: 'Organisation name',
        siteName: 'First site',
        siteHint: 'Where your tools are kept: a yard, a van or a job site.',
    },
    join: {
        title: 'Join with a code',
        summary: 'Your company has invited you',
        intro: 'An owner or admin of your organisation can give you an invite code.',
        code: 'Invite code',
        codeInvalid: 'The code has {{length}} letters and digits',
        submit: 'Join',
    },
}
