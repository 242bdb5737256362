import type { legal as english } from '../en/legal'

export const legal: typeof english = {
    intro: 'Tapcrib nutzt {{count, number}} Open-Source-Pakete. Danke an alle, die sie entwickelt haben.',
    search: 'Paket oder Lizenz',
    noMatches: 'Kein Paket gefunden',
    noMatchesHint:
        'Suche nach einem Teil des Namens oder einer Lizenz wie MIT.',
    noText: 'Dieses Paket nennt seine Lizenz, enthält aber ihren Text nicht.',
}
