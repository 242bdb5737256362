export const tagging = {
    title: 'Tag items',
    progress: '{{taggedCount, number}} of {{totalCount, number}} tagged',
    skippedCount: '{{count, number}} skipped',
    tapSticker: 'Tap its sticker',
    systemPrompt: 'Tap the sticker of: {{item}}',
    next: 'Up next',
    chooseItem: 'Tag another item',
    search: 'Name or serial number',
    skip: 'Skip',
    undo: 'Undo',
    finished: {
        tagged_zero: 'No items tagged',
        tagged_one: '{{count}} item tagged',
        tagged_other: '{{count, number}} items tagged',
        skipped_one: 'The item that you skipped still has no tag.',
        skipped_other:
            'The {{count, number}} items that you skipped still have no tag.',
        restoreSkipped: 'Tag skipped items',
        nothingToTag: 'Nothing to tag',
        complete: 'Every item here has a tag, and opens with a tap.',
    },
}
