import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { Notice } from '../../components/feedback/Notice'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { ModalSheet } from '../../components/layout/ModalSheet'
import { useDisclosure } from '../../hooks/useDisclosure'

const MAX_INLINE_NAME_COUNT = 3

interface NewSitesNoticeProps {
    readonly siteNames: string[]
}

/** Names the first sites, and opens the full list if there are more. */
export function NewSitesNotice({ siteNames }: NewSitesNoticeProps): ReactNode {
    const { t } = useTranslation()
    const sheet = useDisclosure()
    const inlineNames = siteNames.slice(0, MAX_INLINE_NAME_COUNT).join(', ')
    const hasMore = siteNames.length > MAX_INLINE_NAME_COUNT

    return (
        <>
            <Notice
                tone="info"
                icon="map-marker-plus-outline"
                title={t('itemImport.review.newSiteCount', {
                    count: siteNames.length,
                })}
                text={hasMore ? `${inlineNames}…` : inlineNames}
                onPress={hasMore ? sheet.onOpen : undefined}
            />
            {sheet.isOpen && (
                <ModalSheet
                    title={t('itemImport.review.newSites')}
                    onDismiss={sheet.onClose}
                >
                    <FlatList
                        data={siteNames}
                        keyExtractor={(name) => name}
                        initialNumToRender={16}
                        renderItem={({ item: name }) => (
                            <ListRow
                                leading={
                                    <IconCircle icon="map-marker-outline" />
                                }
                                title={name}
                            />
                        )}
                    />
                </ModalSheet>
            )}
        </>
    )
}
