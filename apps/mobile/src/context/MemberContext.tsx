import {
    buildSortKey,
    getDateAtOffset,
    type IsoDate,
    type Member,
    type Membership,
    type Site,
} from '@tapcrib/domain'
import { createContext, use, useEffect, useRef, type ReactNode } from 'react'
import { useGetDirectoryQuery } from '../store/endpoints/itemApi'
import { useAppDispatch, useAppSelector } from '../store/hooks'
import { invalidateAllQueries } from '../store/thunks/invalidation'
import { sortByKey } from '../utils/sortByKey'
import { useServices } from './ServicesContext'

export interface MemberContextValue extends Membership {
    /** The date in the organisation's time zone. */
    today: IsoDate
    /** By name, including removed members. Empty until the directory is loaded. */
    members: Member[]
    /** By name, including archived sites. Empty until the directory is loaded. */
    sites: Site[]
    getMemberName: (memberId: string | null) => string
    getSiteName: (siteId: string | null) => string
}

const MemberContext = createContext<MemberContextValue | null>(null)

interface MemberProviderProps {
    readonly membership: Membership
    readonly children: ReactNode
}

export function MemberProvider({
    membership,
    children,
}: MemberProviderProps): ReactNode {
    const { data: directory } = useGetDirectoryQuery(undefined)
    const today = useToday(membership.utcOffsetMinutes)

    const members = sortByKey(directory?.members ?? [], ({ displayName }) =>
        buildSortKey(displayName),
    )
    const sites = sortByKey(directory?.sites ?? [], ({ name }) =>
        buildSortKey(name),
    )
    const memberNames = new Map<string | null, string>(
        members.map(({ id, displayName }) => [id, displayName]),
    )
    const siteNames = new Map<string | null, string>(
        sites.map(({ id, name }) => [id, name]),
    )

    const value: MemberContextValue = {
        ...membership,
        today,
        members,
        sites,
        getMemberName: (memberId) => memberNames.get(memberId) ?? '',
        getSiteName: (siteId) => siteNames.get(siteId) ?? '',
    }
    return <MemberContext value={value}>{children}</MemberContext>
}

/** Returns the signed-in member with their organisation, its members and its sites. */
export function useMembership(): MemberContextValue {
    const value = use(MemberContext)
    if (!value) {
        throw new Error('useMembership must be called inside MemberProvider')
    }
    return value
}

/** Reloads the queries when the date changes, because overdue counts depend on it. */
function useToday(utcOffsetMinutes: number): IsoDate {
    const { clock } = useServices()
    const dispatch = useAppDispatch()
    // Every sync attempt changes the store, so this selector notices midnight without a timer.
    const today = useAppSelector(() =>
        getDateAtOffset(clock.getNow(), utcOffsetMinutes),
    )
    const loadedDate = useRef(today)

    useEffect(() => {
        if (loadedDate.current !== today) {
            loadedDate.current = today
            dispatch(invalidateAllQueries())
        }
    }, [dispatch, today])

    return today
}
