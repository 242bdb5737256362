export const batch = {
    title: 'Scan several',
    scanned: '{{count}} scanned',
    systemPrompt:
        '{{count}} scanned. Hold the top of your iPhone to the next sticker.',
    emptyTitle: 'Tap one tool after another',
    emptyHint: 'Then hand them all out or take them all back in one step.',
    emptyReturnHint: 'Then return them all in one step.',
    sections: {
        available: 'Available · {{count}}',
        assigned: 'Assigned · {{count}}',
        excluded: 'Will be left out · {{count}}',
    },
    buttons: {
        move: 'Move {{count}}',
        return: 'Return {{count}}',
        assign: 'Assign {{count}}',
    },
    remove: 'Remove {{item}}',
    otherHolder: 'Someone else holds it.',
    nothingEligible: 'There is no item that this applies to.',
    returnHint: 'All count as OK unless you mark them.',
    damaged: 'Damaged',
    damagedItem: '{{item}} is damaged',
    discard: {
        title: 'Discard this list?',
        message: 'The items that are still on it stay as they are.',
        cancel: 'Keep scanning',
    },
    select: 'Select',
    selected: '{{count}} selected',
}
