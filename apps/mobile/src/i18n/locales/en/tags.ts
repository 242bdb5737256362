export const tags = {
    link: {
        title: 'Replace tag',
        summary: 'Link a new sticker instead of this one',
        prompt: 'Tap the new sticker',
    },
    write: {
        title: 'Write tag',
        summary: 'A tap then opens the item, even when Tapcrib is closed',
        prompt: 'Hold your phone to the sticker',
        hint: 'Keep it still until the tag is written.',
        failed: 'The tag was not written',
    },
    unlink: {
        title: 'Unlink tag',
        summary: 'Free the sticker for another item',
        question: 'Unlink the tag?',
        consequence: 'A tap on the sticker will no longer open {{item}}.',
        confirm: 'Unlink',
    },
    linked: 'Tag linked to {{item}}.',
    unlinked: 'Tag unlinked from {{item}}.',
    written: 'Tag written. A tap now opens the app.',
    writeFailures: {
        wrong_tag: 'That sticker is not the one linked to this item.',
        not_writable:
            'It is locked or cannot hold a link. It still works when you scan it in the app.',
        too_small:
            'It has too little memory for the link. It still works when you scan it in the app.',
        cancelled: 'Writing was cancelled.',
        timeout:
            'No tag was found. Try again and move the phone slowly over the sticker.',
        failed: 'The connection to the sticker was lost. Hold the phone still and try again.',
    },
}
