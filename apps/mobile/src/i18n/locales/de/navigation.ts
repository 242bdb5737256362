import type { navigation as english } from '../en/navigation'

export const navigation: typeof english = {
    scan: 'Scannen',
    inventory: 'Bestand',
    myTools: 'Bei mir',
    reports: 'Berichte',
    closeMenu: 'Menü schließen',
    auditLog: 'Protokoll',
    maintenance: 'Wartung',
    conflicts: 'Konflikte',
    sync: 'Abgleich',
    upToDate: 'Aktuell',
    importItems: 'Geräte importieren',
    exportItems: 'Geräte exportieren',
    settings: 'Einstellungen',
    licences: 'Lizenzen',
    privacyPolicy: 'Datenschutz',
}
