import type { Item } from '@tapcrib/domain'
import { useState } from 'react'
import useSWR from 'swr'
import { loadPreferences, savePreferences } from '../preferences'
import type { PreviewPhone } from '../previewPhone'
import { fetchItems } from './requests'

const POLL_INTERVAL_MS = 3000
const MAX_TAPPED_TAG_COUNT = 12

interface KnownTag {
    tagUid: string
    /** Undefined if no item that the member can read has the tag. */
    item: Item | undefined
}

interface KnownTags {
    /** Recently tapped tags first, then the other tagged items by name. */
    tags: KnownTag[]
    recordTap: (tagUid: string) => void
}

export function useKnownTags(phone: PreviewPhone, search: string): KnownTags {
    const [tappedTagUids, setTappedTagUids] = useState(
        () => loadPreferences().tappedTagUids,
    )
    const { data: items = [] } = useSWR(
        // A promise of an unloaded frame never settles, so each start needs its own key.
        ['items', phone.startId, search],
        async () =>
            fetchItems(await phone.services.tokenStorage.loadToken(), search),
        { refreshInterval: POLL_INTERVAL_MS, keepPreviousData: true },
    )

    const itemByTagUid = new Map(items.map((item) => [item.tagUid, item]))
    const tagUids = new Set([
        ...(search ? [] : tappedTagUids),
        ...itemByTagUid.keys(),
    ])

    return {
        tags: [...tagUids]
            .filter((tagUid) => tagUid !== null)
            .map((tagUid) => ({ tagUid, item: itemByTagUid.get(tagUid) })),
        recordTap: (tagUid) => {
            const nextTagUids = [...new Set([tagUid, ...tappedTagUids])].slice(
                0,
                MAX_TAPPED_TAG_COUNT,
            )
            setTappedTagUids(nextTagUids)
            savePreferences({ tappedTagUids: nextTagUids })
        },
    }
}
