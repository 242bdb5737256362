export const accessCases = []
