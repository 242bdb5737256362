import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components/forms/NameFormScreen'
import { useAppDispatch } from '../../store/hooks'
import { updateSite } from '../../store/thunks/directory'
import { SiteGate } from './SiteGate'

export function RenameSiteScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()

    return (
        <SiteGate>
            {(site) => (
                <NameFormScreen
                    title={t('sites.rename')}
                    label={t('sites.name')}
                    initialName={site.name}
                    onSave={(name) => dispatch(updateSite(site.id, { name }))}
                />
            )}
        </SiteGate>
    )
}
