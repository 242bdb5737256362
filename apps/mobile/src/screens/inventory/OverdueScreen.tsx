import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { GoBackButton } from '../../components/controls/GoBackButton'
import { MessageState } from '../../components/feedback/MessageState'
import { ItemList } from '../../components/items/ItemList'
import { Screen } from '../../components/layout/Screen'
import { ScreenHeader } from '../../components/layout/ScreenHeader'

export function OverdueScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen header={<ScreenHeader title={t('items.status.overdue')} />}>
            <ItemList
                filter={{ overdue: true }}
                emptyState={
                    <MessageState
                        icon="check"
                        tone="success"
                        title={t('inventory.nothingOverdue.title')}
                        hint={t('inventory.nothingOverdue.hint')}
                    >
                        <GoBackButton />
                    </MessageState>
                }
            />
        </Screen>
    )
}
