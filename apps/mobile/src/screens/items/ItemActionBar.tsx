import { canStartAction, type Item } from '@tapcrib/domain'
import { router, useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { DoublePressGuard } from '../../components/controls/DoublePressGuard'
import { SubmitNotice } from '../../components/feedback/SubmitNotice'
import { ActionBar } from '../../components/layout/ActionBar'
import { useMembership } from '../../context/MemberContext'
import { useActionSubmit } from '../../hooks/useActionSubmit'

interface ItemActionBarProps {
    readonly item: Item
}

/** The one or two most likely actions for `item`. The rest are in the header's menu. */
export function ItemActionBar({ item }: ItemActionBarProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const submit = useActionSubmit()
    const isFocused = useIsFocused()
    const isMissing = item.missingSince !== null

    async function markFound(): Promise<void> {
        const request = {
            type: 'mark_item_found',
            itemId: item.id,
            payload: {},
        } as const
        if (
            await submit.submitRequests(
                [request],
                t('items.foundConfirmation', { item: item.name }),
            )
        ) {
            submit.clearResult()
        }
    }

    return (
        <ActionBar notice={<SubmitNotice failure={submit.failure} />}>
            {!isMissing && (
                <ActionButton
                    variant="tonal"
                    icon="alert-outline"
                    label={t('items.actions.reportFault')}
                    isDisabled={submit.isBlocked}
                    onPress={() => {
                        router.navigate(`/items/${item.id}/maintenance/new`)
                    }}
                />
            )}
            {canStartAction(member, 'assign_item', item) && (
                <ActionButton
                    icon="account-arrow-right-outline"
                    label={t('items.actions.assign')}
                    isDisabled={submit.isBlocked}
                    onPress={() => {
                        router.navigate(`/items/${item.id}/assign`)
                    }}
                />
            )}
            {canStartAction(member, 'return_item', item) && (
                <ActionButton
                    variant={isMissing ? 'tonal' : 'primary'}
                    icon="keyboard-return"
                    label={t('items.actions.return')}
                    isDisabled={submit.isBlocked}
                    onPress={() => {
                        router.navigate(`/items/${item.id}/return`)
                    }}
                />
            )}
            {item.status === 'maintenance' && !isMissing && (
                <ActionButton
                    icon="wrench-outline"
                    label={t('items.actions.showReports')}
                    onPress={() => {
                        router.navigate(`/items/${item.id}/maintenance`)
                    }}
                />
            )}
            {isMissing && (
                <ActionButton
                    icon="check"
                    label={t('items.actions.markFound')}
                    isDisabled={submit.isBlocked}
                    isBusy={submit.isSubmitting}
                    onPress={markFound}
                />
            )}
            {/* Remounts when a closing sheet or "Mark as found" puts another button under the finger. */}
            {isFocused && <DoublePressGuard key={item.missingSince} />}
        </ActionBar>
    )
}
