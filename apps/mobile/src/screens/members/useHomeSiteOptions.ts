import type { Role } from '@tapcrib/domain'
import { useTranslation } from 'react-i18next'
import type { Option } from '../../components/controls/OptionSheet'
import { toSiteOptions } from '../../components/items/toSiteOptions'
import { useMembership } from '../../context/MemberContext'

/** Returns the home sites that a member with `role` can have. Null means none. */
export function useHomeSiteOptions(role: Role): Option<string | null>[] {
    const { t } = useTranslation()
    const options = toSiteOptions(useMembership().sites)

    return role === 'site'
        ? options
        : [...options, { value: null, label: t('members.noHomeSite') }]
}
