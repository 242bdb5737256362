import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components/forms/NameFormScreen'
import { useAppDispatch } from '../../store/hooks'
import { createSite } from '../../store/thunks/directory'

export function NewSiteScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()

    return (
        <NameFormScreen
            title={t('sites.new')}
            label={t('sites.name')}
            hint={t('onboarding.create.siteHint')}
            initialName=""
            onSave={(name) => dispatch(createSite({ name }))}
        />
    )
}
