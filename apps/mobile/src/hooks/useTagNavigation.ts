import { canStartAction, hasPermission, type Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import { useState } from 'react'
import type { Failure } from '../api/ApiError'
import { useMembership } from '../context/MemberContext'
import { useAppDispatch } from '../store/hooks'
import { itemScanned } from '../store/slices/recents'
import { lookUpTag } from '../store/thunks/items'
import { useAsyncTask } from './useAsyncTask'

export interface UnknownTag {
    tagUid: string
    status: 'not_registered' | 'not_cached'
}

export interface TagNavigation {
    isLookingUp: boolean
    failure: Failure | null
    /** The latest tag, if it led to no screen. `UnknownTagSheet` explains it. */
    unknownTag: UnknownTag | null
    openTag: (tagUid: string) => void
    dismissUnknownTag: () => void
}

/** Opens the screen for a tag. On Item detail, pass `shownItemId`; another item then replaces the screen. */
export function useTagNavigation(shownItemId?: string): TagNavigation {
    const dispatch = useAppDispatch()
    const { member } = useMembership()
    const { isRunning, failure, runTask } = useAsyncTask()
    const [unknownTag, setUnknownTag] = useState<UnknownTag | null>(null)
    const openRoute = shownItemId ? router.replace : router.push

    function openScannedItem(item: Item): void {
        dispatch(itemScanned(item.id))
        if (item.id !== shownItemId) {
            openRoute(`/items/${item.id}`)
        }
        if (
            item.missingSince === null &&
            canStartAction(member, 'return_item', item)
        ) {
            router.push(`/items/${item.id}/return`)
        }
    }

    async function navigateToTag(tagUid: string): Promise<void> {
        setUnknownTag(null)
        const lookup = await dispatch(lookUpTag(tagUid))
        if (lookup.status === 'found') {
            openScannedItem(lookup.detail.item)
        } else if (
            lookup.status === 'not_registered' &&
            hasPermission(member, 'createItems')
        ) {
            openRoute({ pathname: '/items/new', params: { tagUid } })
        } else {
            setUnknownTag({ tagUid, status: lookup.status })
        }
    }

    return {
        isLookingUp: isRunning,
        failure,
        unknownTag,
        openTag: (tagUid) => void runTask(() => navigateToTag(tagUid)),
        dismissUnknownTag: () => {
            setUnknownTag(null)
        },
    }
}
