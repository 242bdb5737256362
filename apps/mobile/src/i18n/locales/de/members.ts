import type { members as english } from '../en/members'

export const members: typeof english = {}
