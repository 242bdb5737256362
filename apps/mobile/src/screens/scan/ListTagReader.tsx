import { usePathname } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTagReader } from '../../hooks/useTagReader'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { tagLinkReceived } from '../../store/slices/tagLink'

/** Screens that list items, and have neither a reader nor unsaved input. */
const LIST_PATHNAMES = new Set([
    '/inventory',
    '/my-tools',
    '/reports',
    '/search',
    '/overdue',
    '/maintenance',
    '/audit-log',
])

/** On Android, handles a tag that is tapped on a list screen like the tag's link. */
export function ListTagReader(): ReactNode {
    return LIST_PATHNAMES.has(usePathname()) && <ActiveReader />
}

function ActiveReader(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { problem } = useTagReader({
        onTag: (tagUid) => dispatch(tagLinkReceived(tagUid)),
    })

    useEffect(() => {
        if (problem) {
            dispatch(snackbarShown(t(`scan.problems.${problem}.title`)))
        }
    }, [dispatch, problem, t])

    return null
}
