import { skipToken } from '@reduxjs/toolkit/query'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useServices } from '../../context/ServicesContext'
import { useIsCacheIncomplete } from '../../hooks/useIsCacheIncomplete'
import { useListAllItemsQuery } from '../../store/endpoints/itemApi'
import { useAppSelector } from '../../store/hooks'
import { buildReminders } from './buildReminders'
import { useNotificationPermission } from './useNotificationPermission'

/** Rebuilds the schedule when the member's tools change, and asks for permission when there first are any. */
export function useReminderSchedule(): void {
    const { t } = useTranslation()
    const { notifications, clock } = useServices()
    const { member, today } = useMembership()
    const { permission, requestPermission } = useNotificationPermission()
    const areRemindersOn = useAppSelector(
        (state) => state.preferences.areRemindersOn,
    )
    const isCacheIncomplete = useIsCacheIncomplete()
    const { currentData: heldItems } = useListAllItemsQuery(
        isCacheIncomplete ? skipToken : { holderId: member.id },
    )
    const isPermissionNeeded =
        areRemindersOn &&
        permission === 'undetermined' &&
        Boolean(heldItems?.length)
    const askForPermission = useEffectEvent(requestPermission)

    useEffect(() => {
        if (isPermissionNeeded) {
            askForPermission()
        }
    }, [isPermissionNeeded])

    // `today` is a dependency so that the end of the schedule moves forward each day.
    useEffect(() => {
        if (heldItems && permission === 'granted') {
            const reminders = areRemindersOn
                ? buildReminders(heldItems, clock.getNow(), t)
                : []
            void notifications.replaceSchedule(reminders, t('reminders.title'))
        }
    }, [notifications, clock, t, heldItems, permission, areRemindersOn, today])
}

/** Reminders name items, so none may stay scheduled after sign-out or removal. */
export function useReminderCleanup(isMember: boolean): void {
    const { t } = useTranslation()
    const { notifications } = useServices()

    useEffect(() => {
        if (!isMember) {
            void notifications.replaceSchedule([], t('reminders.title'))
        }
    }, [notifications, t, isMember])
}
