import type { AnyListenerPredicate } from '@reduxjs/toolkit'
import type { RootState } from '../types'

/** Returns a listener predicate that is true when the result of `selectValue` changes. */
export function hasChanged(
    selectValue: (state: RootState) => unknown,
): AnyListenerPredicate<RootState> {
    return (_action, state, previousState) =>
        selectValue(state) !== selectValue(previousState)
}
