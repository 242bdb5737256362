export const REFUSAL_REASONS = [
    'not_found',
    'forbidden',
    'item_exists',
    'already_assigned',
    'not_assigned',
    'in_maintenance',
    'retired',
    'missing',
    'not_missing',
    'assignment_changed',
    'same_holder',
    'holder_inactive',
    'due_date_out_of_range',
    'site_changed',
    'same_site',
    'site_unavailable',
    'tag_used',
    'photo_used',
    'too_many_photos',
    'report_not_found',
    'report_closed',
] as const
export type RefusalReason = (typeof REFUSAL_REASONS)[number]

export interface Refusal {
    reason: RefusalReason
    /** For `tag_used`, the item that has the tag. Absent if the actor may not read the item. */
    itemName?: string
}
