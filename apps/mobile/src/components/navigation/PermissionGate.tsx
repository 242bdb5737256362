import { hasPermission, type Permission } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { ActionButton } from '../controls/ActionButton'
import { MessageState } from '../feedback/MessageState'
import { Screen } from '../layout/Screen'
import { ScreenHeader } from '../layout/ScreenHeader'

interface PermissionGateProps {
    readonly permission: Permission
    readonly children: ReactNode
}

/** Wraps a route's screen, so that a deep link or a role change does not bypass `permission`. */
export function PermissionGate({
    permission,
    children,
}: PermissionGateProps): ReactNode {
    const { t } = useTranslation()
    const { member } = useMembership()
    const closeScreen = useCloseScreen()

    if (hasPermission(member, permission)) {
        return children
    }
    return (
        <Screen header={<ScreenHeader />}>
            <MessageState
                icon="lock-outline"
                title={t('errors.notPermitted.title')}
                hint={t('errors.notPermitted.hint')}
            >
                <ActionButton
                    label={t('common.goBack')}
                    onPress={closeScreen}
                />
            </MessageState>
        </Screen>
    )
}
