export const itemActions = {
    edit: {
        title: 'Edit item',
        moveForbidden: 'Only admins can move an item.',
        moveUnavailable: 'Only an available item can be moved.',
    },
    move: {
        from: 'From {{site}} to',
        submit: 'Move to {{site}}',
        confirmation: '{{item}} moved to {{site}}.',
        alreadyThere: 'Already there: {{items}}',
        noSite: 'There is no other site yet',
        noSiteHint: 'Add a second site, then move items between them.',
        openSites: 'Open Sites',
    },
    transfer: {
        subtitle: '{{item}}, now with {{member}}',
        submit: 'Hand over to {{member}}',
        confirmation: '{{item}} handed over to {{member}}.',
    },
    extended: '{{item}} is now due on {{date}}.',
    retire_item: {
        title: 'Retire?',
        consequence:
            'It can never be assigned or moved again. Its history stays. This cannot be undone.',
        submit: 'Retire',
        confirmation: '{{item}} retired.',
    },
    mark_item_missing: {
        title: 'Mark as missing?',
        consequence:
            'It cannot be assigned or moved until someone taps it and marks it as found.',
        submit: 'Mark as missing',
        confirmation: '{{item}} marked as missing.',
    },
    write_off_item: {
        title: 'Write off?',
        consequence:
            'It is retired as lost, and nobody holds it any more. This cannot be undone.',
        submit: 'Write off',
        confirmation: '{{item}} written off.',
    },
}
