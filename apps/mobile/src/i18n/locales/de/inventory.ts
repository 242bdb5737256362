import type { inventory as english } from '../en/inventory'

export const inventory: typeof english = {
    search: 'Name, Seriennr., Person',
    untagged: 'Ohne Tag',
    startTagging: 'Diese Geräte nacheinander taggen',
    allCategories: 'Alle Kategorien',
    empty: {
        title: 'Noch keine Geräte – scanne einen Tag',
        hint: 'Klebe einen Tag auf ein Gerät und halte dein Handy daran.',
        importList: 'Liste importieren',
        readerTitle: 'Noch keine Geräte',
        readerHint:
            'Geräte erscheinen hier, sobald ein Admin sie anlegt oder hierher umlagert.',
    },
    noResults: {
        title: 'Keine Geräte gefunden',
        hint: 'Versuche andere Wörter, einen anderen Standort oder weniger Filter.',
    },
    nothingOverdue: {
        title: 'Nichts ist überfällig',
        hint: 'Alle ausgegebenen Geräte sind in der Frist.',
    },
    myTools: {
        withMe: 'Bei mir',
        dueToday: 'Heute fällig',
        later: 'Später',
        returnItem: '{{item}} zurückgeben',
        emptyTitle: 'Du hast keine Geräte',
        emptyHint:
            'Geräte, die an dich ausgegeben sind, stehen hier mit ihrer Frist.',
        openInventory: 'Bestand öffnen',
    },
}
