import type {
    ThunkAction,
    ThunkDispatch,
    TypedStartListening,
    UnknownAction,
} from '@reduxjs/toolkit'
import type { Dependencies } from './Dependencies'
import type { rootReducer } from './rootReducer'

export type RootState = ReturnType<typeof rootReducer>
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<
    Result,
    RootState,
    Dependencies,
    UnknownAction
>
export type StartListening = TypedStartListening<
    RootState,
    AppDispatch,
    Dependencies
>

export interface StoreAccess {
    getState: () => RootState
    dispatch: AppDispatch
}
