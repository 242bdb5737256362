import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button, Divider } from 'react-native-paper'
import type { OutboxReason } from '../../db/schema'
import { useFindItemsQuery } from '../../store/endpoints/itemApi'
import { PAGE_MARGIN, TOUCH_TARGET } from '../../theme/theme'
import { openItem } from '../../utils/itemNavigation'
import { TextButton } from '../controls/TextButton'
import { ItemTile } from '../items/ItemTile'
import { ListRow } from '../layout/ListRow'
import { TonalCard } from '../layout/TonalCard'

interface RefusalCardProps {
    /** A refused outbox entry or a conflict. */
    readonly refusal: {
        itemId: string
        itemName: string | null
        reason: OutboxReason | null
        taggedItemName: string | null
    }
    readonly button?: {
        label: string
        accessibilityLabel: string
        isDisabled?: boolean
        isBusy?: boolean
        onPress: () => unknown
    }
    readonly children: ReactNode
}

/** Names an item and why the server refused an action on it. */
export function RefusalCard({
    refusal: { itemId, itemName, reason, taggedItemName },
    button,
    children,
}: RefusalCardProps): ReactNode {
    const { t } = useTranslation()
    const item = useFindItemsQuery([itemId]).currentData?.[0]?.item
    const name = itemName ?? t('sync.unknownItem')

    return (
        <TonalCard style={styles.card}>
            <ListRow
                isSpacious
                title={name}
                titleVariant="titleMedium"
                subtitle={
                    reason &&
                    t(`conflicts.reasons.${reason}`, {
                        itemName: taggedItemName,
                    })
                }
                leading={
                    <ItemTile
                        item={item ?? { name, category: '', photoKeys: [] }}
                    />
                }
            />
            <Divider horizontalInset />
            {children}
            <View style={styles.buttons}>
                {item && (
                    <TextButton
                        label={t('sync.openItem')}
                        accessibilityLabel={t('sync.openNamedItem', {
                            item: name,
                        })}
                        onPress={() => {
                            openItem(itemId)
                        }}
                    />
                )}
                {button && (
                    <Button
                        mode="contained-tonal"
                        accessibilityLabel={button.accessibilityLabel}
                        disabled={button.isDisabled}
                        loading={button.isBusy}
                        onPress={() => button.onPress()}
                        style={styles.button}
                        contentStyle={styles.buttonContent}
                    >
                        {button.label}
                    </Button>
                )}
            </View>
        </TonalCard>
    )
}

const styles = StyleSheet.create({
    card: { marginHorizontal: PAGE_MARGIN, marginVertical: 6 },
    buttons: {
        padding: PAGE_MARGIN,
        paddingTop: 8,
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: 8,
    },
    button: { maxWidth: '100%', borderRadius: TOUCH_TARGET / 2 },
    buttonContent: { minHeight: TOUCH_TARGET },
})
