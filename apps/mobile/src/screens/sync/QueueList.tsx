import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { SectionList, StyleSheet } from 'react-native'
import { TextButton } from '../../components/controls/TextButton'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { PhotoBlock } from '../../components/sync/PhotoBlock'
import type { OutboxEntry } from '../../db/outbox'
import { usePullToRefresh } from '../../hooks/usePullToRefresh'
import { useAppDispatch } from '../../store/hooks'
import { discardUnsentWork } from '../../store/thunks/discardUnsentWork'
import { DiscardDialog } from './DiscardDialog'
import { EntryRow } from './EntryRow'
import { RefusedEntryCard } from './RefusedEntryCard'
import { StatusCard } from './StatusCard'
import type { SyncStatus } from './useSyncStatus'
import { useUnsentWork } from './useUnsentWork'

interface QueueListProps {
    readonly status: SyncStatus
}

/** The refused actions, the waiting actions and the unsent photos. */
export function QueueList({ status }: QueueListProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const pullToRefresh = usePullToRefresh()
    const {
        refusedEntries,
        waitingEntries,
        waitingPhotoKeys,
        rejectedPhotoKeys,
    } = useUnsentWork()
    const [entriesToConfirm, setEntriesToConfirm] = useState<
        OutboxEntry[] | null
    >(null)

    function dismissEntries(entries: OutboxEntry[]): void {
        if (entries.some(hasTypedInput)) {
            setEntriesToConfirm(entries)
        } else {
            void dispatch(discardUnsentWork({ entries }))
        }
    }

    function renderEntry(entry: OutboxEntry): ReactElement {
        return entry.status === 'refused' ? (
            <RefusedEntryCard
                entry={entry}
                onDismiss={() => {
                    dismissEntries([entry])
                }}
            />
        ) : (
            <EntryRow entry={entry} />
        )
    }

    const sections = [
        {
            key: 'refused',
            title: t('sync.refusedHeading', { count: refusedEntries.length }),
            action: refusedEntries.length > 1 && (
                <TextButton
                    label={t('sync.dismissAll')}
                    onPress={() => {
                        dismissEntries(refusedEntries)
                    }}
                />
            ),
            data: refusedEntries,
        },
        {
            key: 'waiting',
            title: t('sync.waitingHeading', { count: waitingEntries.length }),
            action: null,
            data: waitingEntries,
        },
    ]

    return (
        <>
            <SectionList
                {...pullToRefresh}
                sections={sections.filter(({ data }) => data.length > 0)}
                stickySectionHeadersEnabled={false}
                contentContainerStyle={styles.content}
                renderSectionHeader={({ section }) => (
                    <SectionHeader
                        title={section.title}
                        action={section.action}
                    />
                )}
                renderItem={({ item }) => renderEntry(item)}
                ListHeaderComponent={<StatusCard status={status} />}
                ListFooterComponent={
                    <>
                        <PhotoSection
                            titleKey="sync.photosHeading"
                            photoKeys={waitingPhotoKeys}
                        />
                        <PhotoSection
                            titleKey="sync.rejectedPhotosHeading"
                            photoKeys={rejectedPhotoKeys}
                        />
                    </>
                }
            />
            {entriesToConfirm && (
                <DiscardDialog
                    work={{ entries: entriesToConfirm }}
                    onClose={() => {
                        setEntriesToConfirm(null)
                    }}
                />
            )}
        </>
    )
}

interface PhotoSectionProps {
    readonly titleKey: 'sync.photosHeading' | 'sync.rejectedPhotosHeading'
    readonly photoKeys: string[]
}

function PhotoSection({ titleKey, photoKeys }: PhotoSectionProps): ReactNode {
    const { t } = useTranslation()

    return (
        photoKeys.length > 0 && (
            <>
                <SectionHeader
                    title={t(titleKey, { count: photoKeys.length })}
                />
                <PhotoBlock photoKeys={photoKeys} />
            </>
        )
    )
}

function hasTypedInput({ action: { type, payload } }: OutboxEntry): boolean {
    const isForm = [
        'create_item',
        'edit_item',
        'open_maintenance_report',
    ].includes(type)
    return isForm || ('note' in payload && Boolean(payload.note))
}

const styles = StyleSheet.create({
    content: { paddingBottom: 16 },
})
