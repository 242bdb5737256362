import type { inventory as english } from '../en/inventory'

export const inventory: typeof english = {
    search: 'Name, Seriennr., Person',
    untagged: 'Ohne NFC-Tag',
    startTagging: 'Diese Geräte nacheinander taggen',
    allCategories: 'Alle Kategorien',
    empty: {
        title: 'Noch keine Geräte – scanne einen Sticker',
        hint: 'Klebe einen NFC-Sticker auf ein Gerät und halte dein Handy daran.',
        importList: 'Liste importieren',
        readerTitle: 'Noch keine Geräte',
        readerHint:
            'Bitte einen Admin, Geräte anzulegen oder hierher umzulagern.',
        checkAgain: 'Erneut prüfen',
    },
    noResults: {
        title: 'Keine Geräte gefunden',
        hint: 'Ändere die Suche, den Standort oder die Filter.',
    },
    nothingOverdue: {
        title: 'Nichts ist überfällig',
        hint: 'Bei keinem Gerät ist die Frist abgelaufen.',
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
