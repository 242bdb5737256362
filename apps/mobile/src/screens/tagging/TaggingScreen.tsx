import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ChipRow } from '../../components/controls/ChipRow'
import { SelectChip } from '../../components/controls/SelectChip'
import { SiteChip } from '../../components/items/SiteChip'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'
import { AfterFirstSync } from '../../components/sync/AfterFirstSync'
import { ConnectionBadge } from '../../components/sync/ConnectionBadge'
import { useIsCacheIncomplete } from '../../hooks/useIsCacheIncomplete'
import { useListCategoriesQuery } from '../../store/endpoints/itemApi'
import type { TaggingFilter } from '../../store/endpoints/taggingApi'
import { CurrentItemSkeleton } from './CurrentItem'
import { TaggingSession } from './TaggingSession'

export function TaggingScreen(): ReactNode {
    const { t } = useTranslation()
    const params = useLocalSearchParams<TaggingFilter>()
    const [siteId, setSiteId] = useState(params.siteId || undefined)
    const [category, setCategory] = useState(params.category || undefined)
    const { data: categoryCounts = [] } = useListCategoriesQuery(undefined)
    const isCacheIncomplete = useIsCacheIncomplete()
    const filter = { siteId, category }

    const header = (
        <>
            <ScreenHeader title={t('tagging.title')} navigation="close">
                <ConnectionBadge />
            </ScreenHeader>
            <ChipRow>
                <SiteChip siteId={siteId} onChange={setSiteId} />
                <SelectChip
                    label={t('items.fields.category')}
                    allLabel={t('inventory.allCategories')}
                    options={categoryCounts.map((row) => ({
                        value: row.category,
                        label: row.category,
                    }))}
                    value={category}
                    onChange={setCategory}
                />
            </ChipRow>
        </>
    )

    // An incomplete cache would omit items, and accept a tag that is in use.
    return isCacheIncomplete ? (
        <Screen header={header}>
            <AfterFirstSync skeleton={<CurrentItemSkeleton />} />
        </Screen>
    ) : (
        <TaggingSession
            key={JSON.stringify(filter)}
            filter={filter}
            header={header}
        />
    )
}
