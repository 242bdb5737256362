// The app and the server's web page both show this text. Update it when stored data changes.
import {
    REMOVED_PHOTO_RETENTION_DAYS,
    SESSION_IDLE_DAYS,
    SIGN_IN_CODE_VALID_MINUTES,
} from './limits'
import type { Language } from './schemas/account'

/** All values are plain text, which a web page must escape. */
export interface PrivacyPolicy {
    title: string
    summary: string
    sections: { heading: string; paragraphs: string[] }[]
}

/** `serverHost` is the host name of the API, which identifies its operator. */
export function buildPrivacyPolicy(
    language: Language,
    serverHost: string,
): PrivacyPolicy {
    const buildPolicy = { en: buildEnglishPolicy, de: buildGermanPolicy }[
        language
    ]
    return buildPolicy(serverHost)
}

function buildEnglishPolicy(serverHost: string): PrivacyPolicy {
    return {
        title: 'Privacy policy',
        summary:
            'Tapcrib stores what your team needs to know who has which tool. It has no advertising or analytics, and it never reads your location.',
        sections: [
            {
                heading: 'Who is responsible',
                paragraphs: [
                    `The app sends data only to the Tapcrib server at ${serverHost}. Whoever runs that server is responsible for the data and can access it. This operator is usually your company or a provider that it has chosen.`,
                    'To send a sign-in code, the server passes your email address and the code to the operator’s mail service.',
                ],
            },
            {
                heading: 'What the server stores',
                paragraphs: [
                    `Your account: your email address, when you first signed in, and your sign-in codes and sessions as hashes. A code is valid for ${SIGN_IN_CODE_VALID_MINUTES} minutes. A session ends when you sign out or after ${SESSION_IDLE_DAYS} days without use.`,
                    'Your membership: your display name, role and home site, and the invites that you create or use.',
                    'Your work: items with their tag numbers, assignments, returns, moves, notes, maintenance reports and photos. Photos are stored without metadata such as the location. The audit log records who made each change and when. A change to an item also carries a random identifier of the app’s installation. A queued change that the server refuses is kept for review.',
                    'Technical data: the server’s log can contain the IP address, time and web address of each request, including search words. The operator decides how long to keep it. To limit sign-in attempts, hashes of email and IP addresses are kept for up to about a day.',
                ],
            },
            {
                heading: 'Who can see it',
                paragraphs: [
                    'Members of your organisation can see your name, role and home site. Owners, admins and office workers can also see your email address and all items with their history. Site workers see only the items at their home site and those that they hold. Other organisations see nothing.',
                    'Owners, admins and office workers can export item lists and reports, which contain members’ names.',
                ],
            },
            {
                heading: 'What stays on your phone',
                paragraphs: [
                    'The app keeps your session in the phone’s secure storage. It also keeps your email address, membership, settings and recently scanned items, and work that is not yet sent. With offline storage on, it keeps a copy of the items, photos, members and sites that you may see.',
                    'Signing out deletes the session, that copy and unsent work. If you are removed from the organisation, the copy is deleted when the app next reaches the server.',
                ],
            },
            {
                heading: 'Permissions',
                paragraphs: [
                    'NFC reads and writes the tags on tools. A written tag holds only the server’s address and the tag’s own number. The camera and photo library are used only when you add a photo. Reminders are scheduled on your phone, without a push service.',
                ],
            },
            {
                heading: 'Deleting your data',
                paragraphs: [
                    `You can delete your account in the app: in Settings, or on the Create or join screen. Without the app, use ${serverHost}/delete-account. Deleting it erases your email address and sessions. The audit log keeps your display name, and the notes, reports and photos that you added stay with the organisation. The only owner of an organisation must first appoint another owner or delete the organisation.`,
                    'Being removed from an organisation does not delete your account. The organisation keeps your email address until you delete the account.',
                    `A photo that is removed from an item is erased ${REMOVED_PHOTO_RETENTION_DAYS} days after the item was last edited.`,
                    'An owner can delete the organisation. This erases its members’ records, sites, items, photos and audit log; until then they are kept. The operator’s backups can hold deleted data for longer.',
                ],
            },
            {
                heading: 'Your rights',
                paragraphs: [
                    'You can change your name in Settings. To get a copy of your data, have it corrected or erased, or object to its use, contact an owner of your organisation or the operator of the server. You can also complain to your data protection authority.',
                ],
            },
        ],
    }
}

function buildGermanPolicy(serverHost: string): PrivacyPolicy {
    return {
        title: 'Datenschutzerklärung',
        summary:
            'Tapcrib speichert, was dein Team braucht, um zu wissen, wer welches Gerät hat. Die App enthält keine Werbung und keine Analysedienste und ortet dich nie.',
        sections: [
            {
                heading: 'Wer verantwortlich ist',
                paragraphs: [
                    `Die App sendet Daten nur an den Tapcrib-Server unter ${serverHost}. Wer diesen Server betreibt, ist für die Daten verantwortlich und kann auf sie zugreifen. Betreiber ist meist deine Firma oder ein Dienstleister, den sie gewählt hat.`,
                    'Um einen Anmeldecode zu senden, gibt der Server deine E-Mail-Adresse und den Code an den E-Mail-Dienst des Betreibers weiter.',
                ],
            },
            {
                heading: 'Was der Server speichert',
                paragraphs: [
                    `Dein Konto: deine E-Mail-Adresse, den Zeitpunkt deiner ersten Anmeldung sowie Anmeldecodes und Sitzungen als Hashwerte. Ein Code gilt ${SIGN_IN_CODE_VALID_MINUTES} Minuten. Eine Sitzung endet mit dem Abmelden oder nach ${SESSION_IDLE_DAYS} Tagen ohne Nutzung.`,
                    'Deine Mitgliedschaft: deinen Anzeigenamen, deine Rolle, deinen Stammstandort und die Einladungen, die du erstellst oder einlöst.',
                    'Deine Arbeit: Geräte mit ihren Tag-Nummern, Ausgaben, Rückgaben, Umlagerungen, Notizen, Wartungsmeldungen und Fotos. Fotos werden ohne Metadaten wie den Aufnahmeort gespeichert. Das Protokoll hält fest, wer wann was geändert hat. Eine Änderung an einem Gerät trägt außerdem eine zufällige Kennung der App-Installation. Lehnt der Server eine wartende Änderung ab, wird sie zur Prüfung aufbewahrt.',
                    'Technische Daten: Die Logdatei des Servers kann IP-Adresse, Zeit und Webadresse jeder Anfrage enthalten, auch Suchbegriffe. Wie lange sie aufbewahrt wird, entscheidet der Betreiber. Um Anmeldeversuche zu begrenzen, werden Hashwerte von E-Mail- und IP-Adressen bis zu etwa einem Tag gespeichert.',
                ],
            },
            {
                heading: 'Wer die Daten sehen kann',
                paragraphs: [
                    'Mitglieder deiner Organisation können deinen Namen, deine Rolle und deinen Stammstandort sehen. Inhaber, Admins und Bürokräfte sehen auch deine E-Mail-Adresse und alle Geräte mit ihrem Verlauf. Fachkräfte sehen nur die Geräte am Stammstandort und die eigenen. Andere Organisationen sehen nichts.',
                    'Inhaber, Admins und Bürokräfte können Gerätelisten und Berichte exportieren, in denen Namen von Mitgliedern stehen.',
                ],
            },
            {
                heading: 'Was auf deinem Handy bleibt',
                paragraphs: [
                    'Die App legt deine Sitzung im geschützten Speicher des Handys ab. Sie speichert außerdem deine E-Mail-Adresse, Mitgliedschaft, Einstellungen, zuletzt gescannte Geräte und ungesendete Änderungen. Mit eingeschaltetem Offline-Speicher speichert sie auch eine Kopie der Geräte, Fotos, Mitglieder und Standorte, die du sehen darfst.',
                    'Beim Abmelden werden die Sitzung, diese Kopie und ungesendete Änderungen gelöscht. Wirst du aus der Organisation entfernt, wird die Kopie gelöscht, sobald die App den Server wieder erreicht.',
                ],
            },
            {
                heading: 'Berechtigungen',
                paragraphs: [
                    'NFC liest und beschreibt die Tags an den Geräten. Ein beschriebener Tag enthält nur die Adresse des Servers und seine eigene Nummer. Kamera und Galerie werden nur genutzt, wenn du ein Foto hinzufügst. Erinnerungen plant dein Handy selbst, ohne Push-Dienst.',
                ],
            },
            {
                heading: 'Deine Daten löschen',
                paragraphs: [
                    `Du kannst dein Konto in der App löschen: in den Einstellungen oder unter „Anlegen oder beitreten“. Ohne die App geht es unter ${serverHost}/delete-account. Das löscht deine E-Mail-Adresse und deine Sitzungen. Das Protokoll behält deinen Anzeigenamen, und deine Notizen, Meldungen und Fotos bleiben bei der Organisation. Der einzige Inhaber einer Organisation muss zuerst einen weiteren Inhaber ernennen oder die Organisation löschen.`,
                    'Wirst du aus einer Organisation entfernt, bleibt dein Konto bestehen. Die Organisation behält deine E-Mail-Adresse, bis du das Konto löschst.',
                    `Ein Foto, das von einem Gerät entfernt wurde, wird ${REMOVED_PHOTO_RETENTION_DAYS} Tage nach der letzten Bearbeitung des Geräts gelöscht.`,
                    'Ein Inhaber kann die Organisation löschen. Das löscht ihre Mitgliedsdaten, Standorte, Geräte, Fotos und das Protokoll; bis dahin bleiben sie gespeichert. In Sicherungen des Betreibers können gelöschte Daten länger enthalten sein.',
                ],
            },
            {
                heading: 'Deine Rechte',
                paragraphs: [
                    'Deinen Namen kannst du in den Einstellungen ändern. Für Auskunft, Berichtigung, Löschung oder Widerspruch wende dich an einen Inhaber deiner Organisation oder an den Betreiber des Servers. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
                ],
            },
        ],
    }
}
