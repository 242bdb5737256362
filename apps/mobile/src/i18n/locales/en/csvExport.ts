export const csvExport = {}
