export const itemImport = {}
