import { expect, it } from 'vitest'
import { findArchiveBlocker } from './siteArchiving'

it.each([
    ['last_active_site', 1, 1, 1],
    ['site_has_items', 2, 1, 1],
    ['site_is_home_site', 2, 0, 1],
    [null, 2, 0, 0],
])(
    'returns %s for activeSiteCount %i, unretiredItemCount %i and memberCount %i',
    (expected, activeSiteCount, unretiredItemCount, memberCount) => {
        expect(
            findArchiveBlocker({
                activeSiteCount,
                unretiredItemCount,
                memberCount,
            }),
        ).toBe(expected)
    },
)
