import { getAttachedPhotoKeys } from '@tapcrib/domain'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { TextButton } from '../../components/controls/TextButton'
import { ListRow } from '../../components/layout/ListRow'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { TonalCard } from '../../components/layout/TonalCard'
import { PhotoBlock } from '../../components/sync/PhotoBlock'
import { useDisclosure } from '../../hooks/useDisclosure'
import { DiscardDialog } from './DiscardDialog'
import { EntryRow } from './EntryRow'
import { useUnsentWork } from './useUnsentWork'

/** Lists what a removed member did not send. Needs no membership, and renders nothing if all was sent. */
export function UnsentWorkList(): ReactNode {
    const { t } = useTranslation()
    const { refusedEntries: entries, rejectedPhotoKeys: photoKeys } =
        useUnsentWork()
    const dialog = useDisclosure()

    if (entries.length === 0 && photoKeys.length === 0) {
        return null
    }
    return (
        <TonalCard>
            <ListRow
                isSpacious
                title={t('sync.unsent.title')}
                titleVariant="titleMedium"
                subtitle={t('sync.unsent.text')}
            />
            <Divider horizontalInset style={styles.divider} />
            {entries.map((entry) => (
                <Fragment key={entry.id}>
                    <EntryRow entry={entry} />
                    <PhotoBlock
                        photoKeys={getAttachedPhotoKeys(entry.action)}
                    />
                </Fragment>
            ))}
            {photoKeys.length > 0 && (
                <SectionHeader
                    title={t('sync.unsent.photos', { count: photoKeys.length })}
                />
            )}
            <PhotoBlock photoKeys={photoKeys} />
            <View style={styles.footer}>
                <TextButton
                    tone="danger"
                    label={t('sync.unsent.discard')}
                    onPress={dialog.onOpen}
                />
            </View>
            {dialog.isOpen && (
                <DiscardDialog
                    work={{ entries, photoKeys }}
                    onClose={dialog.onClose}
                />
            )}
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    divider: { marginBottom: 8 },
    footer: { padding: 8, alignItems: 'flex-end' },
})
