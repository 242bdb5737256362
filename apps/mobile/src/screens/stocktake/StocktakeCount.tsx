import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ChipRow } from '../../components/controls/ChipRow'
import { FilterChip } from '../../components/controls/FilterChip'
import { PageBlock } from '../../components/layout/PageBlock'
import { ReaderCard } from '../../components/nfc/ReaderCard'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useTagReader } from '../../hooks/useTagReader'
import { useAppDispatch } from '../../store/hooks'
import {
    stocktakeItemAdded,
    stocktakeTagAdded,
    stocktakeTagRemoved,
} from '../../store/slices/stocktake'
import { resolveTag } from '../../store/thunks/resolveTag'
import {
    STOCK_GROUPS,
    type StockGroups,
    type StockResult,
} from './classifyStock'
import { StockList } from './StockList'

interface StocktakeCountProps {
    readonly result: StockResult
}

export function StocktakeCount({ result }: StocktakeCountProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isNarrow = useIsNarrow()
    const [shownGroup, setShownGroup] = useState<keyof StockGroups>('notFound')
    const { found, notFound, assigned, elsewhere, unregistered, seenItemIds } =
        result
    const expectedCount = found.length + notFound.length
    const headline = t('stocktake.progress', {
        foundCount: found.length,
        expectedCount,
    })

    async function countTag(tagUid: string): Promise<void> {
        const entry = await dispatch(resolveTag(tagUid))
        dispatch(stocktakeTagRemoved(tagUid))
        dispatch(
            'id' in entry
                ? stocktakeItemAdded(entry.id)
                : stocktakeTagAdded(entry),
        )
    }

    const reader = useTagReader({
        isContinuous: true,
        isAutoStart: true,
        prompt: headline,
        isRepeat: (tagUid) =>
            [
                ...found,
                ...elsewhere,
                ...unregistered,
                ...assigned.filter(({ id }) => seenItemIds.has(id)),
            ].some((entry) => entry.tagUid === tagUid),
        onTag: (tagUid) => void countTag(tagUid),
    })

    const chips = STOCK_GROUPS.map((group) => (
        <FilterChip
            key={group}
            label={[t(`stocktake.groups.${group}`), result[group].length].join(
                ' ',
            )}
            isSelected={group === shownGroup}
            onPress={() => {
                setShownGroup(group)
            }}
        />
    ))

    return (
        <>
            <PageBlock style={styles.progress}>
                <ReaderCard
                    headline={headline}
                    reader={reader}
                    progress={found.length / Math.max(expectedCount, 1)}
                />
                {!isNarrow && <ChipRow layout="wrap">{chips}</ChipRow>}
            </PageBlock>
            {isNarrow && <ChipRow>{chips}</ChipRow>}
            <StockList result={result} group={shownGroup} />
        </>
    )
}

const styles = StyleSheet.create({
    progress: { paddingVertical: 4, gap: 8 },
})
