import type { itemImport as english } from '../en/itemImport'

export const itemImport: typeof english = {}
