import type { tags as english } from '../en/tags'

export const tags: typeof english = {
    link: {
        title: 'Tag ersetzen',
        summary: 'Stattdessen einen neuen Sticker verknüpfen',
        prompt: 'Scanne den neuen Sticker',
    },
    write: {
        title: 'Tag beschreiben',
        summary: 'Ein Scan zeigt das Gerät dann auch bei geschlossener App',
        prompt: 'Halte dein Handy an den Sticker',
        hint: 'Halte es ruhig, bis der Tag beschrieben ist.',
        failed: 'Der Tag wurde nicht beschrieben',
    },
    unlink: {
        title: 'Verknüpfung lösen',
        summary: 'Den Sticker für ein anderes Gerät freigeben',
        question: 'Verknüpfung lösen?',
        consequence: 'Ein Scan des Stickers führt dann nicht mehr zu {{item}}.',
        confirm: 'Lösen',
    },
    linked: 'Tag mit {{item}} verknüpft.',
    unlinked: 'Verknüpfung mit {{item}} gelöst.',
    written: 'Tag beschrieben. Ein Scan öffnet jetzt die App.',
    writeFailures: {
        wrong_tag: 'Dieser Sticker ist nicht mit dem Gerät verknüpft.',
        not_writable:
            'Er ist gesperrt oder kann keinen Link speichern. Beim Scannen in der App funktioniert er trotzdem.',
        too_small:
            'Er hat zu wenig Speicher für den Link. Beim Scannen in der App funktioniert er trotzdem.',
        cancelled: 'Das Beschreiben wurde abgebrochen.',
        timeout:
            'Kein Sticker erkannt. Versuche es erneut und führe das Handy langsam darüber.',
        failed: 'Die Verbindung zum Sticker ist abgerissen. Halte das Handy ruhig und versuche es erneut.',
    },
}
