import { formatTagUid, type ImportRow } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { getItemIcon } from '../../components/items/getItemIcon'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { useMembership } from '../../context/MemberContext'
import { joinParts } from '../../utils/joinParts'

interface PreviewRowProps {
    readonly row: ImportRow
    readonly defaultSiteId: string | undefined
}

export function PreviewRow({ row, defaultSiteId }: PreviewRowProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()
    const { rowNumber, name, category, serial, siteName, tagUid, reason } = row
    const rowLabel = t('itemImport.rowNumber', { rowNumber })

    if (reason) {
        return (
            <ListRow
                leading={
                    <IconCircle icon="alert-circle-outline" tone="danger" />
                }
                title={joinParts([rowLabel, name])}
                detail={
                    <AppText variant="bodyMedium" tone="danger">
                        {t(`itemImport.reasons.${reason}`)}
                    </AppText>
                }
            />
        )
    }
    const identifiers = joinParts([
        serial && t('items.serialShort', { serial }),
        tagUid && `${t('items.fields.tag')} ${formatTagUid(tagUid)}`,
    ])
    return (
        <ListRow
            leading={<IconCircle icon={getItemIcon(row)} tone="neutral" />}
            title={name}
            subtitle={joinParts([
                siteName ?? (defaultSiteId && getSiteName(defaultSiteId)),
                category,
            ])}
            detail={
                identifiers !== '' && (
                    <AppText variant="bodyMedium" tone="muted">
                        {identifiers}
                    </AppText>
                )
            }
            trailing={
                <AppText variant="bodySmall" tone="muted">
                    {rowLabel}
                </AppText>
            }
        />
    )
}
