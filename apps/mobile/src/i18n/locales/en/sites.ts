export const sites = {
    title: 'Sites',
    add: 'Add site',
    new: 'New site',
    name: 'Site name',
    rename: 'Rename site',
    archived: 'Archived',
    memberCount_one: '{{count}} member',
    memberCount_other: '{{count, number}} members',
    showInventory: 'Show in Inventory',
    moveItems: 'Move all items',
    homeSiteOf: 'Members based here',
    noMembers: 'This is nobody’s home site.',
    notFound: {
        title: 'Site not found',
        hint: 'This site does not belong to your organisation.',
    },
    archive: {
        action: 'Archive site',
        title: 'Archive {{name}}?',
        message:
            'It takes no more items, and its unused invites are revoked. Its history stays, and you can restore it.',
        confirm: 'Archive',
        done: '{{name}} archived.',
    },
    restore: {
        title: '{{name}} is archived',
        hint: 'It stays in the history, but takes no items or members until you restore it.',
        action: 'Restore site',
        done: '{{name}} restored.',
    },
}
