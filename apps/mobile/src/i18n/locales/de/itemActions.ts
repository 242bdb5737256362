import type { itemActions as english } from '../en/itemActions'

export const itemActions: typeof english = {}
