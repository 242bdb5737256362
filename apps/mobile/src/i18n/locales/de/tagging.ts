import type { tagging as english } from '../en/tagging'

export const tagging: typeof english = {
    title: 'Taggen',
    progress: '{{taggedCount, number}} von {{totalCount, number}} getaggt',
    skippedCount: '{{count, number}} übersprungen',
    tapSticker: 'Sticker scannen',
    systemPrompt: 'Scanne den Sticker von: {{item}}',
    next: 'Als Nächstes',
    chooseItem: 'Anderes Gerät wählen',
    search: 'Name oder Seriennummer',
    skip: 'Überspringen',
    undo: 'Rückgängig',
    finished: {
        tagged_zero: 'Kein Gerät getaggt',
        tagged_one: '{{count}} Gerät getaggt',
        tagged_other: '{{count, number}} Geräte getaggt',
        skipped_one: 'Das übersprungene Gerät hat noch keinen Tag.',
        skipped_other:
            'Die {{count, number}} übersprungenen Geräte haben noch keinen Tag.',
        restoreSkipped: 'Übersprungene taggen',
        nothingToTag: 'Nichts zu taggen',
        complete: 'Jedes Gerät hier hat einen Tag und lässt sich scannen.',
    },
}
