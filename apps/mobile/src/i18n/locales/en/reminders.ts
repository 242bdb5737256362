export const reminders = {
    title: 'Reminders',
    summary: 'At 07:00 when your tools are due or overdue',
    dueToday_one: '{{count}} tool is due today',
    dueToday_other: '{{count}} tools are due today',
    overdue_one: '{{count}} tool is overdue',
    overdue_other: '{{count}} tools are overdue',
    denied: 'Notifications are blocked',
    deniedText: 'Allow them in the phone’s settings.',
}
