import {
    createOrganisationSchema,
    MIN_ORGANISATION_NAME_LENGTH,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NameFormScreen } from '../../components/forms/NameFormScreen'
import { useMembership } from '../../context/MemberContext'
import { useAppDispatch } from '../../store/hooks'
import { updateOrganisation } from '../../store/thunks/directory'

const formSchema = createOrganisationSchema.pick(['name'])

export function OrganisationNameScreen(): ReactNode {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const { organisation } = useMembership()

    return (
        <NameFormScreen
            title={t('settings.sections.organisation')}
            label={t('onboarding.create.name')}
            hint={t('settings.organisationNameHint')}
            initialName={organisation.name}
            schema={formSchema}
            invalidMessage={t('errors.tooShort', {
                count: MIN_ORGANISATION_NAME_LENGTH,
            })}
            onSave={(name) =>
                dispatch(updateOrganisation(organisation.id, { name }))
            }
        />
    )
}
