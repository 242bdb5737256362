import type { scan as english } from '../en/scan'

export const scan: typeof english = {
    tapTag: 'Tag scannen',
    holdHint: 'Halte die Handy-Rückseite an den Sticker',
    pressHint: 'Erst tippen, dann Handy an den Sticker halten',
    lookingUp: 'Sticker gelesen. Gerät wird gesucht …',
    alreadyListening:
        'Bereit. Halte dein Handy einfach an den Sticker, ohne zu tippen.',
    systemPrompt: 'Halte die Oberkante deines iPhones an den Sticker.',
    recent: 'Zuletzt gescannt',
    overdue_one: '{{count}} Gerät ist überfällig',
    overdue_other: '{{count, number}} Geräte sind überfällig',
    openNfcSettings: 'NFC-Einstellungen öffnen',
    disabled: {
        title: 'NFC ist ausgeschaltet',
        hint: 'Schalte es ein, um Tags zu lesen und zu beschreiben.',
        searchHint:
            'Schalte es ein, um Geräte per Scan zu erkennen. Bis dahin kannst du nach ihnen suchen.',
    },
    unsupported: {
        title: 'Dieses Handy kann keine NFC-Tags lesen',
        hint: 'Nimm dafür ein Handy mit NFC.',
        searchHint:
            'Du findest trotzdem jedes Gerät über Name, Seriennummer oder Person.',
    },
    not_registered: {
        title: 'Tag nicht registriert',
        text: 'Lass den Sticker von einem Admin registrieren oder suche nach dem Gerätenamen.',
    },
    not_cached: {
        title: 'Tag noch nicht auf diesem Handy',
        text: 'Er wurde vielleicht nach dem letzten Abgleich registriert. Versuche es erneut, wenn du online bist.',
    },
    lookup_failed: { title: 'Tag konnte nicht geprüft werden' },
    readerStates: {
        listening: 'Bereit zum Scannen',
        paused: 'Pausiert. Zum Fortsetzen tippen.',
        disabled: 'NFC ist aus. Zum Einschalten tippen.',
        unsupported: 'Dieses Handy kann keine NFC-Tags lesen.',
    },
    otherSite: 'Das Gerät gehört vielleicht zu einem anderen Standort.',
    problems: {
        unreadable: {
            title: 'Tag nicht lesbar',
            text: 'Halte das Handy ruhig und versuche es erneut. Auf Metall brauchst du einen On-Metal-Sticker.',
        },
        random_uid: {
            title: 'Dieser NFC-Tag ist nicht geeignet',
            text: 'Seine Nummer ändert sich bei jedem Lesen, wie bei Bankkarten oder Handys. Nimm einen NFC-Sticker.',
        },
        timeout: {
            title: 'Kein Sticker erkannt',
            text: 'Versuche es erneut und führe das Handy langsam über den Sticker.',
        },
        failed: {
            title: 'Der Scan wurde unterbrochen',
            text: 'Warte kurz und versuche es erneut.',
        },
    },
    searchIntro: {
        title: 'Gerät ohne Scan finden',
        hint: 'Suche nach Name, Kategorie, Seriennummer oder Person.',
    },
    noResultsHint: 'Prüfe die Schreibweise oder kürze die Suche.',
}
