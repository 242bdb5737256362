import type { Item } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { CHIP_HIT_SLOP, FilterChip } from '../../components/controls/FilterChip'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { describeItems } from '../../components/items/describeItems'
import { ItemRow } from '../../components/items/ItemRow'
import { ItemTile } from '../../components/items/ItemTile'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useMembership } from '../../context/MemberContext'
import {
    useActionSubmit,
    type ActionRequest,
} from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { DamageReportOffer } from '../assignment/DamageReportOffer'

interface BatchReturnSheetProps {
    readonly items: Item[]
    readonly notice: ReactNode
    readonly onDone: () => void
}

export function BatchReturnSheet({
    items,
    notice,
    onDone,
}: BatchReturnSheetProps): ReactNode {
    const { t } = useTranslation()
    const isNarrow = useIsNarrow()
    const { getMemberName } = useMembership()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const [damagedItems, setDamagedItems] = useState<Item[]>([])
    const [isOfferShown, setIsOfferShown] = useState(false)
    const isDamaged = (item: Item): boolean =>
        damagedItems.some(({ id }) => id === item.id)

    function toggleDamaged(item: Item): void {
        setDamagedItems(
            isDamaged(item)
                ? damagedItems.filter(({ id }) => id !== item.id)
                : [...damagedItems, item],
        )
    }

    async function returnItems(): Promise<void> {
        const requests = items.map((item): ActionRequest => ({
            type: 'return_item',
            itemId: item.id,
            payload: {
                condition: isDamaged(item) ? 'damaged' : 'ok',
                assignmentId: item.assignmentId ?? undefined,
            },
        }))
        if (
            !(await submit.submitRequests(
                requests,
                t('assignment.returned', { item: describeItems(t, items) }),
            ))
        ) {
            return
        }
        if (damagedItems.length > 0) {
            setIsOfferShown(true)
        } else {
            onDone()
        }
    }

    if (isOfferShown) {
        return <DamageReportOffer items={damagedItems} onClose={onDone} />
    }
    return (
        <RouteSheet
            title={t('assignment.returnTitle')}
            subtitle={t('batch.returnHint')}
            footer={
                <SubmitBar
                    submit={submit}
                    label={t('batch.buttons.return', { count: items.length })}
                    onPress={returnItems}
                >
                    <ActionButton
                        variant="tonal"
                        label={t('common.notNow')}
                        onPress={closeScreen}
                    />
                </SubmitBar>
            }
        >
            <FlatList
                data={items}
                ListHeaderComponent={<>{notice}</>}
                renderItem={({ item }) => (
                    <ItemRow
                        item={item}
                        subtitle={getMemberName(item.holderId)}
                        leading={!isNarrow && <ItemTile item={item} />}
                        badge={null}
                        action={
                            <View style={styles.chip}>
                                <FilterChip
                                    label={t('batch.damaged')}
                                    accessibilityLabel={t('batch.damagedItem', {
                                        item: item.name,
                                    })}
                                    icon={
                                        isDamaged(item)
                                            ? 'alert-outline'
                                            : undefined
                                    }
                                    isSelected={isDamaged(item)}
                                    selectedTone="danger"
                                    onPress={() => {
                                        toggleDamaged(item)
                                    }}
                                />
                            </View>
                        }
                    />
                )}
            />
        </RouteSheet>
    )
}

const styles = StyleSheet.create({
    chip: { paddingVertical: CHIP_HIT_SLOP, paddingRight: 12 },
})
