import type { Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useMembership } from '../../context/MemberContext'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useIsWriteBlocked } from '../../hooks/useIsWriteBlocked'
import { useDateFormat } from '../../i18n/useDateFormat'
import { openItem } from '../../utils/itemNavigation'
import { joinParts } from '../../utils/joinParts'
import { AppText } from '../AppText'
import { TextButton } from '../controls/TextButton'
import { ItemRow } from './ItemRow'
import { ItemTile } from './ItemTile'
import { StatusBadge } from './StatusBadge'
import { useDueText } from './useDueText'

interface HeldItemRowProps {
    readonly item: Item
}

export function HeldItemRow({ item }: HeldItemRowProps): ReactNode {
    const { t } = useTranslation()
    const { today, getSiteName } = useMembership()
    const { formatDate } = useDateFormat()
    const getDueText = useDueText()
    const isBlocked = useIsWriteBlocked()
    const isNarrow = useIsNarrow()
    const dueAt = item.dueAt ?? today
    const isMissing = item.missingSince !== null

    function renderSubtitle(): ReactNode {
        if (dueAt < today) {
            return (
                <AppText variant="labelLarge" tone="danger">
                    {joinParts([
                        isNarrow
                            ? null
                            : t('items.due.heading', {
                                  date: formatDate(dueAt),
                              }),
                        getDueText(dueAt),
                    ])}
                </AppText>
            )
        }
        return dueAt === today
            ? joinParts([
                  t('inventory.myTools.dueToday'),
                  getSiteName(item.siteId),
              ])
            : t('items.due.heading', { date: formatDate(dueAt, 'weekday') })
    }

    return (
        <ItemRow
            item={item}
            subtitle={renderSubtitle()}
            leading={!isNarrow && <ItemTile item={item} />}
            badge={isMissing ? <StatusBadge item={item} /> : null}
            onPress={() => {
                openItem(item.id)
            }}
            action={
                !isMissing && (
                    <TextButton
                        label={t('items.actions.return')}
                        accessibilityLabel={t('inventory.myTools.returnItem', {
                            item: item.name,
                        })}
                        isDisabled={isBlocked}
                        onPress={() => {
                            router.navigate(`/items/${item.id}/return`)
                        }}
                    />
                )
            }
        />
    )
}
