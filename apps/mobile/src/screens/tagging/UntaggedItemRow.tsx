import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ItemRow } from '../../components/items/ItemRow'
import { useMembership } from '../../context/MemberContext'
import { joinParts } from '../../utils/joinParts'

interface UntaggedItemRowProps {
    readonly item: Item
    readonly onSelect: (item: Item) => void
}

/** Shows the serial number, which tells equal tools apart until they have tags. */
export function UntaggedItemRow({
    item,
    onSelect,
}: UntaggedItemRowProps): ReactNode {
    const { t } = useTranslation()
    const { getSiteName } = useMembership()

    return (
        <ItemRow
            item={item}
            badge={null}
            subtitle={joinParts([
                getSiteName(item.siteId),
                item.serial && t('items.serialShort', { serial: item.serial }),
            ])}
            onPress={() => {
                onSelect(item)
            }}
        />
    )
}
