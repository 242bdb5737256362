import type { ReactNode } from 'react'
import { CreateOrganisationScreen } from '../../screens/onboarding/CreateOrganisationScreen'

export default function CreateOrganisationRoute(): ReactNode {
    return <CreateOrganisationScreen />
}
