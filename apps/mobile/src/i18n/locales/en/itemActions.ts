export const itemActions = {}
