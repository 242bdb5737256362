export const scan = {
    tapTag: 'Tap tag',
    holdHint: 'Hold the back of your phone to the sticker',
    pressHint: 'Press, then hold your phone to the sticker',
    lookingUp: 'Tag read. Looking up the item…',
    alreadyListening:
        'Ready. Hold your phone to the sticker; no press is needed.',
    systemPrompt: 'Hold the top of your iPhone to the sticker.',
    recent: 'Recently scanned',
    overdue_one: '{{count}} item is overdue',
    overdue_other: '{{count, number}} items are overdue',
    openNfcSettings: 'Open NFC settings',
    disabled: {
        title: 'NFC is switched off',
        hint: 'Switch it on to read and write tags.',
        searchHint:
            'Switch it on to identify items with a tap. Until then, you can search for them.',
    },
    unsupported: {
        title: 'This phone cannot read NFC tags',
        hint: 'Use a phone with NFC for this.',
        searchHint:
            'You can still find any item by its name, serial number or holder.',
    },
    not_registered: {
        title: 'Tag not registered',
        text: 'Ask an admin to register it, or search for the tool by name.',
    },
    not_cached: {
        title: 'Tag not on this phone yet',
        text: 'It may have been registered since the last sync. Try again when you are online.',
    },
    lookup_failed: { title: 'Could not look up the tag' },
    readerStates: {
        listening: 'Ready for the next tag',
        paused: 'Paused. Press to go on scanning.',
        disabled: 'NFC is off. Press to switch it on.',
        unsupported: 'This phone cannot read NFC tags.',
    },
    otherSite: 'The tool may belong to another site.',
    problems: {
        unreadable: {
            title: 'Could not read the tag',
            text: 'Hold the phone still and try again. On metal, a sticker must be an on-metal type.',
        },
        random_uid: {
            title: 'This tag cannot identify a tool',
            text: 'Its number changes on every read, like that of a bank card or phone. Use an NFC sticker.',
        },
        timeout: {
            title: 'No tag found',
            text: 'Try again and move the phone slowly over the sticker.',
        },
        failed: {
            title: 'The reader stopped',
            text: 'Wait a moment and try again.',
        },
    },
    searchIntro: {
        title: 'Find a tool without its tag',
        hint: 'Type part of its name, category or serial number, or the name of who holds it.',
    },
    noResultsHint: 'Check the spelling or try fewer words.',
}
