import type { conflicts as english } from '../en/conflicts'

export const conflicts: typeof english = {}
