import {
    canStartAction,
    hasPermission,
    type ActionType,
    type Item,
} from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { IconName } from '../../components/AppIcon'
import { IconAction } from '../../components/controls/IconAction'
import { OverflowMenu } from '../../components/controls/OverflowMenu'
import { useMembership } from '../../context/MemberContext'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'

interface MenuAction {
    /** The last segment of the route, and the key of the label. */
    path:
        | 'transfer'
        | 'extend'
        | 'move'
        | 'tag'
        | 'missing'
        | 'write-off'
        | 'retire'
    type: ActionType
    icon: IconName
    isDestructive?: boolean
}

const MENU_ACTIONS: MenuAction[] = [
    { path: 'transfer', type: 'transfer_item', icon: 'account-switch-outline' },
    {
        path: 'extend',
        type: 'extend_assignment',
        icon: 'calendar-edit-outline',
    },
    { path: 'move', type: 'move_item', icon: 'truck-outline' },
    { path: 'tag', type: 'edit_item', icon: 'nfc-variant' },
    { path: 'missing', type: 'mark_item_missing', icon: 'help-circle-outline' },
    {
        path: 'write-off',
        type: 'write_off_item',
        icon: 'archive-remove-outline',
        isDestructive: true,
    },
    {
        path: 'retire',
        type: 'retire_item',
        icon: 'archive-outline',
        isDestructive: true,
    },
]

interface ItemHeaderActionsProps {
    readonly item: Item
}

export function ItemHeaderActions({ item }: ItemHeaderActionsProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isBlocked = useIsWriteBlocked()
    const isRetired = item.status === 'retired'
    const canManageTag =
        hasPermission(member, 'manageTags') &&
        (!isRetired || item.tagUid !== null)

    const entries = MENU_ACTIONS.filter(({ path, type }) =>
        path === 'tag' ? canManageTag : canStartAction(member, type, item),
    ).map(({ path, icon, isDestructive }) => ({
        label: t(`items.menu.${path}`),
        icon,
        isDestructive,
        onPress: () => {
            router.navigate(`/items/${item.id}/${path}`)
        },
    }))

    return (
        <>
            {!isRetired && canStartAction(member, 'edit_item', item) && (
                <IconAction
                    icon="pencil-outline"
                    label={t('items.actions.edit')}
                    isDisabled={isBlocked}
                    onPress={() => {
                        router.navigate(`/items/${item.id}/edit`)
                    }}
                />
            )}
            <OverflowMenu entries={entries} isDisabled={isBlocked} />
        </>
    )
}
