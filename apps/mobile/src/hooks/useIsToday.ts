import type { IsoTimestamp } from '@tapcrib/domain'
import { isSameDay } from 'date-fns/isSameDay'
import { useSyncExternalStore } from 'react'
import { useServices } from '../context/ServicesContext'

/** Compares in the phone's time zone, and again on foreground, because a screen can stay mounted overnight. */
export function useIsToday(timestamp: IsoTimestamp | null): boolean {
    const { clock, lifecycle } = useServices()
    return useSyncExternalStore(
        lifecycle.onForegroundChange,
        () => timestamp !== null && isSameDay(timestamp, clock.getNow()),
    )
}
