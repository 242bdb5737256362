import { skipToken } from '@reduxjs/toolkit/query'
import type { QueryResult } from '../../components/feedback/QueryContent'
import {
    useFindItemsQuery,
    useListAllItemsQuery,
} from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { classifyStock, type StockResult } from './classifyStock'

/** Compares the taps of the stocktake with the current items of `siteId`. */
export function useStockResult(siteId: string): QueryResult<StockResult> {
    const { seenItemIds, unresolvedTags } = useAppSelector(
        (state) => state.stocktake,
    )
    const { data: siteItems, error, refetch } = useListAllItemsQuery({ siteId })
    const siteItemIds = new Set(siteItems?.map(({ id }) => id))
    const otherItemIds = seenItemIds.filter((id) => !siteItemIds.has(id))
    const { data: otherDetails = [] } = useFindItemsQuery(
        siteItems ? otherItemIds : skipToken,
    )
    const otherItems = otherDetails
        .map(({ item }) => item)
        .filter(({ id }) => otherItemIds.includes(id))

    const result =
        siteItems &&
        classifyStock({ siteItems, otherItems, seenItemIds, unresolvedTags })
    return { data: result, currentData: result, error, refetch }
}
