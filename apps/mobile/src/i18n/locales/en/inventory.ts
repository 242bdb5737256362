export const inventory = {
    search: 'Name, serial number or holder',
    untagged: 'No tag',
    startTagging: 'Tag these items one by one',
    allCategories: 'All categories',
    empty: {
        title: 'No items yet — tap a tag to add one',
        hint: 'Stick a tag on a tool and hold your phone to it.',
        importList: 'Import a list',
        readerTitle: 'No items yet',
        readerHint: 'Ask an admin to add items or move them here.',
        checkAgain: 'Check again',
    },
    noResults: {
        title: 'No items found',
        hint: 'Try other words, another site or fewer filters.',
    },
    nothingOverdue: {
        title: 'Nothing is overdue',
        hint: 'Every assigned item is within its due date.',
    },
    myTools: {
        withMe: 'With me',
        dueToday: 'Due today',
        later: 'Later',
        returnItem: 'Return {{item}}',
        emptyTitle: 'You hold no tools',
        emptyHint:
            'Tools that are assigned to you appear here with their due dates.',
        openInventory: 'Open Inventory',
    },
}
