import type { ReactNode } from 'react'
import { useGetDirectoryQuery } from '../../store/endpoints/itemApi'
import { QueryContent } from '../feedback/QueryContent'
import { SkeletonRows } from '../feedback/Skeleton'
import { AfterFirstSync } from './AfterFirstSync'

/** The loading or failed state of content that needs the members or sites while there are none. */
export function DirectoryPlaceholder(): ReactNode {
    const query = useGetDirectoryQuery(undefined)
    const skeleton = <SkeletonRows leading="circle" />

    return (
        <QueryContent query={query} skeleton={skeleton}>
            {() => (
                <AfterFirstSync skeleton={skeleton}>{skeleton}</AfterFirstSync>
            )}
        </QueryContent>
    )
}
