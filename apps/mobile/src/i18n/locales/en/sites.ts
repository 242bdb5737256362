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
    blocked: {
        title: 'This site cannot be archived yet',
        items_one: 'It still has {{count}} item. Move or retire it first.',
        items_other:
            'It still has {{count, number}} items. Move or retire them first.',
        members_one: 'It is the home site of {{name}}. Change that first.',
        members_other:
            'It is the home site of {{count, number}} members. Change that first, starting with {{name}}.',
        openMember: 'Open member',
    },
    restore: {
        title: '{{name}} is archived',
        hint: 'It stays in the history, but takes no items or members until you restore it.',
        action: 'Restore site',
        done: '{{name}} restored.',
    },
}
