import type { tagging as english } from '../en/tagging'

export const tagging: typeof english = {
    title: 'Tags zuordnen',
    progress: '{{taggedCount, number}} von {{totalCount, number}} mit Tag',
    skippedCount: '{{count, number}} ausgelassen',
    tapSticker: 'Sticker scannen',
    systemPrompt: 'Scanne den Sticker von: {{item}}',
    next: 'Als Nächstes',
    chooseItem: 'Anderes Gerät wählen',
    search: 'Name oder Seriennummer',
    skip: 'Auslassen',
    undo: 'Rückgängig',
    finished: {
        tagged_zero: 'Keine Tags zugeordnet',
        tagged_one: '{{count}} Tag zugeordnet',
        tagged_other: '{{count, number}} Tags zugeordnet',
        skipped_one: 'Das ausgelassene Gerät hat noch keinen Tag.',
        skipped_other:
            'Die {{count, number}} ausgelassenen Geräte haben noch keinen Tag.',
        restoreSkipped: 'Ausgelassene nachholen',
        nothingToTag: 'Nichts zuzuordnen',
        complete: 'Jedes Gerät hier hat einen Tag und öffnet sich per Scan.',
    },
}
