import type { batch as english } from '../en/batch'

export const batch: typeof english = {
    title: 'Mehrere scannen',
    scanned: '{{count}} gescannt',
    systemPrompt:
        '{{count}} gescannt. Halte dein iPhone an den nächsten Sticker.',
    emptyTitle: 'Scanne ein Gerät nach dem anderen',
    emptyHint: 'Danach gibst du alle auf einmal aus oder nimmst sie zurück.',
    emptyReturnHint: 'Danach gibst du alle auf einmal zurück.',
    sections: {
        available: 'Verfügbar · {{count}}',
        assigned: 'Vergeben · {{count}}',
        excluded: 'Wird übersprungen · {{count}}',
    },
    buttons: {
        move: '{{count}} umlagern',
        return: '{{count}} zurückgeben',
        assign: '{{count}} ausgeben',
    },
    remove: '{{item}} entfernen',
    otherHolder: 'Jemand anderes hat es.',
    nothingEligible: 'Dafür kommt kein Gerät infrage.',
    returnHint: 'Nicht markierte Geräte gelten als intakt.',
    damaged: 'Beschädigt',
    damagedItem: '{{item}} ist beschädigt',
    discard: {
        title: 'Liste verwerfen?',
        message: 'An den Geräten, die noch darauf stehen, ändert sich nichts.',
        cancel: 'Weiter scannen',
    },
    select: 'Auswählen',
    selected: '{{count}} ausgewählt',
}
