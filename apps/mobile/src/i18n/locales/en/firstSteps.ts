export const firstSteps = {
    title: 'First steps',
    importItems: {
        title: 'Import your tool list',
        hint: 'Or tap a new tag to add one tool',
    },
    inviteMembers: {
        title: 'Invite your crew',
        hint: 'Then you can hand tools out to them',
    },
}
