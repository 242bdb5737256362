import {
    router,
    useGlobalSearchParams,
    useIsFocused,
    useSegments,
} from 'expo-router'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Failure } from '../../api/ApiError'
import { UnknownTagSheet } from '../../components/nfc/UnknownTagSheet'
import { useTagNavigation } from '../../hooks/useTagNavigation'
import { describeFailure } from '../../i18n/describeFailure'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { tagLinkOpened } from '../../store/slices/tagLink'

/** Opens the tag that `TagLinkScreen` or `TagListener` stored, once a member's screen is focused. */
export function TagLinkHandler(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const segments: string[] = useSegments()
    const isFocused = useIsFocused() && segments.includes('(member)')
    const isSheetOpen = segments.includes('(sheet)')
    const tagUid = useAppSelector((state) => state.tagLink.tagUid)
    const { itemId } = useGlobalSearchParams<{ itemId?: string }>()
    const tagNavigation = useTagNavigation(
        segments.at(-1) === '[itemId]' ? itemId : undefined,
    )
    const { failure } = tagNavigation
    const openTag = useEffectEvent(tagNavigation.openTag)

    useEffect(() => {
        if (!isFocused || tagUid === null) {
            return
        }
        // Above a sheet, iOS presents a screen as a modal, which covers its menus and dialogs.
        if (isSheetOpen) {
            router.back()
        } else {
            dispatch(tagLinkOpened())
            openTag(tagUid)
        }
    }, [dispatch, isFocused, isSheetOpen, tagUid])

    const showFailure = useEffectEvent((lookupFailure: Failure) =>
        dispatch(snackbarShown(describeFailure(t, lookupFailure))),
    )

    useEffect(() => {
        if (failure) {
            showFailure(failure)
        }
    }, [failure])

    return <UnknownTagSheet navigation={tagNavigation} />
}
