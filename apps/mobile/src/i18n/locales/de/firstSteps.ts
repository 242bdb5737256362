import type { firstSteps as english } from '../en/firstSteps'

export const firstSteps: typeof english = {
    title: 'Erste Schritte',
    importItems: {
        title: 'Geräteliste importieren',
        hint: 'Oder neuen Sticker scannen',
    },
    inviteMembers: {
        title: 'Team einladen',
        hint: 'Dann kannst du Geräte ausgeben',
    },
}
