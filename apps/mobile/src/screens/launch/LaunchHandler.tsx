import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import { openTab } from '../../utils/openTab'
import { useReminderSchedule } from '../reminders/useReminderSchedule'
import { TagLinkHandler } from './TagLinkHandler'

/** Registers and handles the app's external entry points: tag links, reminders and launcher shortcuts. */
export function LaunchHandler(): ReactNode {
    const { t } = useTranslation()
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
    useEffect(() => shortcuts.onOpen(openTab), [shortcuts])
    useEffect(() => notifications.onOpen(openTab), [notifications])

    return <TagLinkHandler />
}
