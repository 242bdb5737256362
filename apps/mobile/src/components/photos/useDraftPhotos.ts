import { useEffect, useRef } from 'react'
import { useAppDispatch } from '../../store/hooks'
import {
    deleteDraftPhotos,
    saveDraftPhoto,
} from '../../store/thunks/draftPhotos'

/** Rejects if one of `uris` could not be added. The others are added all the same. */
export type AddPhotos = (uris: string[]) => Promise<void>

/** Stores the photos of a form, and deletes those that were not submitted when the form closes. */
export function useDraftPhotos(
    photoKeys: string[],
    onChange: (photoKeys: string[]) => void,
): AddPhotos {
    const dispatch = useAppDispatch()
    const draftKeysRef = useRef<string[]>([])

    useEffect(() => {
        const draftKeys = draftKeysRef.current
        return () => {
            void dispatch(deleteDraftPhotos(draftKeys))
        }
    }, [dispatch])

    return async (uris) => {
        const addedKeys: string[] = []
        // One at a time, because a decoded photo takes tens of megabytes.
        for (const uri of uris) {
            const photoKey = await dispatch(saveDraftPhoto(uri)).catch(
                () => null,
            )
            if (photoKey !== null) {
                draftKeysRef.current.push(photoKey)
                addedKeys.push(photoKey)
                onChange([...photoKeys, ...addedKeys])
            }
        }
        if (addedKeys.length < uris.length) {
            throw new Error(
                `Saved ${addedKeys.length} of ${uris.length} photos`,
            )
        }
    }
}
