import { parseInput, tagUidField } from '@tapcrib/domain'
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router'
import { useCallback, type ReactNode } from 'react'
import { useHomeHref } from '../../hooks/useHomeHref'
import { useAppDispatch } from '../../store/hooks'
import { tagLinkReceived } from '../../store/slices/tagLink'

/** The target of a written tag's link. It stores the UID for `TagLinkHandler` and closes. */
export function TagLinkScreen(): ReactNode {
    const { uid } = useLocalSearchParams<{ uid: string }>()
    const dispatch = useAppDispatch()
    const homeHref = useHomeHref()

    useFocusEffect(
        useCallback(() => {
            const tag = parseInput(tagUidField.required(), uid)
            if (tag.isValid) {
                dispatch(tagLinkReceived(tag.value))
            }
            if (router.canGoBack()) {
                router.back()
            } else {
                router.replace(homeHref)
            }
        }, [dispatch, uid, homeHref]),
    )

    return null
}
