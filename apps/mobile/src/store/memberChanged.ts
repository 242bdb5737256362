import { createAction } from '@reduxjs/toolkit'

/** Dispatched when the app starts or stops acting as a member. Slices with member data reset. */
export const memberChanged = createAction('session/memberChanged')
