import { canStartAction } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { ActionBar } from '../../components/layout/ActionBar'
import { WriteBlockedNotice } from '../../components/sync/WriteBlockedNotice'
import { useMembership } from '../../context/MemberContext'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { useAppSelector } from '../../store/hooks'
import { BATCH_ACTIONS } from './batchActions'

/** One button for each action that an item of the batch can take. Renders nothing if there is none. */
export function BatchActionBar(): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const isBlocked = useIsWriteBlocked()
    const items = useAppSelector((state) => state.batch.items)
    const actions = BATCH_ACTIONS.map((action) => ({
        ...action,
        itemCount: items.filter((item) =>
            canStartAction(member, action.type, item),
        ).length,
    })).filter(({ itemCount }) => itemCount > 0)

    return (
        actions.length > 0 && (
            <ActionBar notice={<WriteBlockedNotice />}>
                {actions.map(({ name, icon, itemCount }, index) => (
                    <ActionButton
                        key={name}
                        variant={
                            index === actions.length - 1 ? 'primary' : 'tonal'
                        }
                        icon={icon}
                        label={t(`batch.buttons.${name}`, { count: itemCount })}
                        isDisabled={isBlocked}
                        onPress={() => {
                            router.navigate(`/batch/${name}`)
                        }}
                    />
                ))}
            </ActionBar>
        )
    )
}
