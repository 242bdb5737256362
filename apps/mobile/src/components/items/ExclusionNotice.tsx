import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { useDisclosure } from '../../hooks/useDisclosure'
import { Notice } from '../feedback/Notice'
import { ListRow } from '../layout/ListRow'
import { ModalSheet } from '../layout/ModalSheet'
import { PageBlock } from '../layout/PageBlock'
import { ItemTile } from './ItemTile'

/** More lines would push the sheet's controls out of view. */
const MAX_INLINE_ITEM_COUNT = 3

interface ExclusionNoticeProps {
    readonly exclusions: { item: Item; reasonText: string }[]
}

/** Names the items that a batch action omits, or opens a list of them if there are many. */
export function ExclusionNotice({
    exclusions,
}: ExclusionNoticeProps): ReactNode {
    const { t } = useTranslation()
    const sheet = useDisclosure()
    const title = t('batch.sections.excluded', { count: exclusions.length })
    const isInline = exclusions.length <= MAX_INLINE_ITEM_COUNT
    const lines = exclusions.map(
        ({ item, reasonText }) => `${item.name}: ${reasonText}`,
    )

    return (
        <PageBlock style={styles.notice}>
            <Notice
                tone="warning"
                icon="playlist-remove"
                title={title}
                text={isInline ? lines.join('\n') : undefined}
                onPress={isInline ? undefined : sheet.onOpen}
            />
            {sheet.isOpen && (
                <ModalSheet title={title} onDismiss={sheet.onClose}>
                    <FlatList
                        data={exclusions}
                        keyExtractor={({ item }) => item.id}
                        initialNumToRender={16}
                        renderItem={({ item: { item, reasonText } }) => (
                            <ListRow
                                leading={<ItemTile item={item} />}
                                title={item.name}
                                titleVariant="titleMedium"
                                subtitle={reasonText}
                            />
                        )}
                    />
                </ModalSheet>
            )}
        </PageBlock>
    )
}

const styles = StyleSheet.create({
    notice: { paddingTop: 8 },
})
