import { formatTagUid } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { UnresolvedTag } from '../../store/slices/stocktake'
import { AppText } from '../AppText'
import { IconAction } from '../controls/IconAction'
import { IconCircle } from '../layout/IconCircle'
import { ListRow } from '../layout/ListRow'

interface UnknownTagRowProps {
    readonly tag: UnresolvedTag
    readonly onRemove: (tagUid: string) => void
    readonly onRegister?: () => void
}

export function UnknownTagRow({
    tag: { tagUid, status },
    onRemove,
    onRegister,
}: UnknownTagRowProps): ReactNode {
    const { t } = useTranslation()

    return (
        <ListRow
            title={t(`scan.${status}.title`)}
            titleVariant="titleMedium"
            subtitle={formatTagUid(tagUid)}
            leading={
                <IconCircle icon="nfc-variant-off" tone="neutral" size={52} />
            }
            detail={
                onRegister && (
                    <AppText variant="labelLarge" tone="primary">
                        {t('items.new.title')}
                    </AppText>
                )
            }
            onPress={onRegister}
            action={
                <IconAction
                    icon="close"
                    tone="muted"
                    label={t('batch.remove', { item: formatTagUid(tagUid) })}
                    onPress={() => {
                        onRemove(tagUid)
                    }}
                />
            }
        />
    )
}
