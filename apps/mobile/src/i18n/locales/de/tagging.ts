import type { tagging as english } from '../en/tagging'

export const tagging: typeof english = {}
