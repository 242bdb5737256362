import type { SerializedError } from '@reduxjs/toolkit'
import type { ReactNode } from 'react'
import type { Failure } from '../../api/ApiError'
import { FailureState } from './FailureState'
import { SkeletonRows } from './Skeleton'

/** The part of an RTK Query hook's result that decides what to render. */
export interface QueryResult<Data> {
    /** The latest result, which can belong to a previous argument. */
    data?: Data
    currentData?: Data
    error?: Failure | SerializedError
    refetch: () => unknown
}

/** The previous result stays visible while a changed argument loads, but not after it fails. */
export function getVisibleData<Data>({
    data,
    currentData,
    error,
}: QueryResult<Data>): Data | undefined {
    return error ? currentData : data
}

interface QueryContentProps<Data> {
    readonly query: QueryResult<Data>
    readonly skeleton?: ReactNode
    readonly children: (data: Data) => ReactNode
}

/** Renders the loading and failed states of `query`. Loaded data stays visible if a refetch fails. */
export function QueryContent<Data>({
    query,
    skeleton,
    children,
}: QueryContentProps<Data>): ReactNode {
    if (query.error && query.currentData === undefined) {
        return <FailureState error={query.error} onRetry={query.refetch} />
    }
    if (query.data === undefined) {
        return skeleton ?? <SkeletonRows />
    }
    return children(query.data)
}
