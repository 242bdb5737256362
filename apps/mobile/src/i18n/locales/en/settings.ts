export const settings = {
    sections: {
        phone: 'This phone',
        organisation: 'Organisation',
        about: 'About Tapcrib',
        account: 'Account',
    },
    profile: 'Profile',
    nameSaved: '{{name}} saved.',
    language: 'Language',
    languages: {
        system: 'Phone’s language',
        en: 'English',
        de: 'Deutsch',
    },
    membersSummary: 'Invites, roles and home sites',
    sitesSummary: 'Yards, vans and job sites',
    organisationNameHint: 'Members see it in the menu and in invites.',
    version: 'Version',
    timeZone: {
        title: 'Time zone',
        intro: 'It decides when a day ends for due dates and reports, for all members.',
        search: 'City or country',
        noMatches: 'No time zone found',
        noMatchesHint: 'Try your country or the nearest large city.',
        use: 'Use {{city}}',
        saved: 'Time zone set to {{city}}.',
    },
    signOut: {
        title: 'Sign out?',
        message_zero: 'Everything has been sent now. Nothing will be lost.',
        message_one:
            '{{count}} change on this phone is unsent or was not applied. Signing out deletes it.',
        message_other:
            '{{count, number}} changes on this phone are unsent or were not applied. Signing out deletes them.',
        confirm: 'Delete and sign out',
    },
    deleteAccount: {
        action: 'Delete account',
        title: 'Delete your account?',
        message:
            'This erases {{email}}, ends any membership and signs you out on every phone. It cannot be undone.\n\nThe audit log keeps your name beside what you did, and items that you hold stay assigned.',
        unsent_one: '{{count}} unsent change will be lost.',
        unsent_other: '{{count, number}} unsent changes will be lost.',
        confirm: 'Delete',
        done: 'Your account has been deleted.',
        lastOwner:
            'An organisation needs an owner. Before you delete your account, give another member the Owner role, or delete the organisation.',
        chooseOwner: 'Choose another owner',
    },
    deleteOrganisation: {
        title: 'Delete organisation',
        warning: 'This cannot be undone',
        consequences:
            'All items, photos, sites, maintenance reports and the audit log are deleted. Every member loses access at once.',
        exportFirst: 'Export your items first',
        prompt: 'To confirm, type “{{name}}”.',
        mismatch: 'This is not the organisation’s name',
        confirm: 'Delete everything',
        done: '{{name}} deleted.',
    },
}
