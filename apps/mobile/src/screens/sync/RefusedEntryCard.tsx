import { getAttachedPhotoKeys } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ChangeRow } from '../../components/sync/ChangeRow'
import { describeAction } from '../../components/sync/describeAction'
import { PhotoBlock } from '../../components/sync/PhotoBlock'
import { RefusalCard } from '../../components/sync/RefusalCard'
import type { OutboxEntry } from '../../db/outbox'
import { useDateFormat } from '../../i18n/useDateFormat'

interface RefusedEntryCardProps {
    readonly entry: OutboxEntry
    readonly onDismiss: () => void
}

export function RefusedEntryCard({
    entry,
    onDismiss,
}: RefusedEntryCardProps): ReactNode {
    const { t } = useTranslation()
    const { formatDate } = useDateFormat()
    const item = entry.itemName ?? t('sync.unknownItem')

    return (
        <RefusalCard
            refusal={entry}
            button={{
                label: t('sync.dismiss'),
                accessibilityLabel: t('sync.dismissNamed', { item }),
                onPress: onDismiss,
            }}
        >
            <View style={styles.content}>
                <ChangeRow
                    {...describeAction(entry.action, entry.targetName, {
                        t,
                        formatDate,
                    })}
                    tone="danger"
                    at={entry.queuedAt}
                />
                <PhotoBlock photoKeys={getAttachedPhotoKeys(entry.action)} />
            </View>
        </RefusalCard>
    )
}

const styles = StyleSheet.create({
    content: { paddingTop: 8 },
})
