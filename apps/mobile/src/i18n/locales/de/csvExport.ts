import type { csvExport as english } from '../en/csvExport'

export const csvExport: typeof english = {}
