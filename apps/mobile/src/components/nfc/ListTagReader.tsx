import { usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { TagListener } from './TagListener'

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

export function ListTagReader(): ReactNode {
    return LIST_PATHNAMES.has(usePathname()) && <TagListener />
}
