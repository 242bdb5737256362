export const stocktake = {}
