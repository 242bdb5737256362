import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { SelectChip } from '../controls/SelectChip'
import { toSiteOptions } from './toSiteOptions'

interface SiteChipProps {
    /** Undefined selects all sites. */
    readonly siteId: string | undefined
    readonly onChange: (siteId: string | undefined) => void
}

export function SiteChip({ siteId, onChange }: SiteChipProps): ReactNode {
    const { t } = useTranslation()
    const { sites } = useMembership()

    return (
        <SelectChip
            icon="map-marker-outline"
            label={t('items.fields.site')}
            allLabel={t('common.allSites')}
            options={toSiteOptions(sites, siteId)}
            value={siteId}
            onChange={onChange}
        />
    )
}
