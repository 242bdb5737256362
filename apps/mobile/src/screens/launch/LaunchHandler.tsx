import { useNavigationContainerRef } from 'expo-router'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import { openTab } from '../../utils/openTab'
import { useReminderSchedule } from '../reminders/useReminderSchedule'
import { TagLinkHandler } from './TagLinkHandler'

/** Registers and handles the app's external entry points: tag links, reminders and launcher shortcuts. */
export function LaunchHandler(): ReactNode {
    const { t } = useTranslation()
    const container = useNavigationContainerRef()
    const { notifications, shortcuts } = useServices()
    useReminderSchedule()

    useEffect(() => {
        void shortcuts.setShortcuts([
            { id: 'scan', title: t('navigation.scan'), href: '/' },
            {
                id: 'my_tools',
                title: t('navigation.myTools'),
                href: '/my-tools',
            },
        ])
    }, [shortcuts, t])
    useEffect(
        () =>
            shortcuts.onOpen((href) => {
                openTab(container, href)
            }),
        [container, shortcuts],
    )
    useEffect(
        () =>
            notifications.onOpen((href) => {
                openTab(container, href)
            }),
        [container, notifications],
    )

    return <TagLinkHandler />
}
