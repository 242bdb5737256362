import type { stocktake as english } from '../en/stocktake'

export const stocktake: typeof english = {
    title: 'Inventur',
    resume: 'Inventur fortsetzen',
    start: 'Inventur starten',
    finish: 'Zählung abschließen',
    summary: 'Ergebnis',
    result: 'Ergebnis',
    end: 'Beenden',
    ended: 'Inventur für {{site}} beendet.',
    introTitle: 'Scanne alles, was am Standort ist',
    introText:
        'Du siehst laufend, was noch fehlt. Das geht ohne Empfang, und du kannst jederzeit unterbrechen.',
    progress: '{{foundCount, number}} von {{expectedCount, number}} gefunden',
    notFound: 'Fehlt',
    fromElsewhere: 'Ortsfremd',
    groups: {
        notFound: 'Noch offen',
        found: 'Gefunden',
        elsewhere: 'Ortsfremd',
        unregistered: 'Unbekannt',
        assigned: 'Vergeben',
    },
    emptyGroups: {
        notFound: 'Alles, was hier sein sollte, wurde gefunden.',
        found: 'Noch nichts gefunden. Scanne den ersten Sticker.',
        elsewhere: 'Bisher kein Gerät von einem anderen Standort.',
        unregistered: 'Bisher kein unbekannter Sticker.',
        assigned: 'Kein Gerät dieses Standorts ist ausgegeben.',
    },
    check: '{{item}} als gefunden zählen',
    uncheck: '{{item}} als nicht gefunden zählen',
    discard: 'Inventur verwerfen',
    discardTitle: 'Inventur verwerfen?',
    discardMessage:
        'Die bisherige Zählung wird gelöscht. An den Geräten ändert sich nichts.',
    andMore_one: '{{names}} und {{count}} weiteres',
    andMore_other: '{{names}} und {{count, number}} weitere',
    missingConsequence:
        'Ein vermisstes Gerät kann erst wieder ausgegeben oder umgelagert werden, wenn es als gefunden gemeldet ist.',
    assignedApart_one: '{{count}} ausgegebenes Gerät zählt nicht mit.',
    assignedApart_other:
        '{{count, number}} ausgegebene Geräte zählen nicht mit.',
    corrections: {
        missing: {
            title_one: '{{count}} Gerät wurde nicht gefunden',
            title_other: '{{count, number}} Geräte wurden nicht gefunden',
            action: '{{count, number}} als vermisst melden',
            confirmation: '{{item}} als vermisst gemeldet.',
        },
        found: {
            title_one: '{{count}} vermisstes Gerät ist aufgetaucht',
            title_other: '{{count, number}} vermisste Geräte sind aufgetaucht',
            action: '{{count, number}} als gefunden melden',
            confirmation: '{{item}} als gefunden gemeldet.',
        },
        move: {
            title_one: '{{count}} Gerät ist von einem anderen Standort',
            title_other: '{{count, number}} Geräte sind von anderen Standorten',
            action: '{{count, number}} hierher umlagern',
            confirmation: '{{item}} hierher umgelagert.',
        },
    },
}
