import { hasPermission, type Permission } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { UnavailableState } from '../feedback/UnavailableState'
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

    if (hasPermission(member, permission)) {
        return children
    }
    return (
        <Screen header={<ScreenHeader />}>
            <UnavailableState
                icon="lock-outline"
                title={t('errors.notPermitted.title')}
                hint={t('errors.notPermitted.hint')}
            />
        </Screen>
    )
}
