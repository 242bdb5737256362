import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components/forms/NameFormScreen'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { selectAccount } from '../../store/slices/session'
import { updateProfile } from '../../store/thunks/directory'

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { member } = useMembership()
    const { email } = useAppSelector(selectAccount)

    return (
        <NameFormScreen
            title={t('settings.profile')}
            intro={t('onboarding.signedInAs', { email })}
            label={t('onboarding.displayName')}
            hint={t('onboarding.displayNameHint')}
            initialName={member.displayName}
            onSave={(displayName) => dispatch(updateProfile({ displayName }))}
        />
    )
}
