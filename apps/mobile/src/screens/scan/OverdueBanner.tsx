import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/feedback/Notice'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'

export function OverdueBanner(): ReactNode {
    const { t } = useTranslation()
    const overdueCount = useCountItemsQuery({}).data?.overdue ?? 0

    return (
        overdueCount > 0 && (
            <Notice
                tone="danger"
                icon="clock-alert-outline"
                title={t('scan.overdue', { count: overdueCount })}
                onPress={() => {
                    router.navigate('/overdue')
                }}
            />
        )
    )
}
