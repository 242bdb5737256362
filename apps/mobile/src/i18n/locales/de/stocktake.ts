import type { stocktake as english } from '../en/stocktake'

export const stocktake: typeof english = {}
