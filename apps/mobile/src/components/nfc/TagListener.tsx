import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useTagReader } from '../../hooks/useTagReader'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { tagLinkReceived } from '../../store/slices/tagLink'

interface TagListenerProps {
    readonly ignoredTagUid?: string | null
}

/** On Android, handles a tapped tag like the tag's link, for a screen that shows no reader. */
export function TagListener({ ignoredTagUid }: TagListenerProps): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { problem } = useTagReader({
        onTag: (tagUid) => {
            if (tagUid !== ignoredTagUid) {
                dispatch(tagLinkReceived(tagUid))
            }
        },
    })

    useEffect(() => {
        if (problem) {
            dispatch(snackbarShown(t(`scan.problems.${problem}.title`)))
        }
    }, [dispatch, problem, t])

    return null
}
