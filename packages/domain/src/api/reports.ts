export const REPORT_TYPES = [
    'assignments',
    'returns',
    'overdue',
    'activity',
] as const
export type ReportType = (typeof REPORT_TYPES)[number]
