import type { Item } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { IconName } from '../../components/AppIcon'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog'
import { describeItems } from '../../components/items/describeItems'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { TonalCard } from '../../components/layout/TonalCard'
import {
    useActionSubmit,
    type ActionRequest,
} from '../../hooks/useActionSubmit'
import { useDisclosure } from '../../hooks/useDisclosure'
import type { Tone } from '../../theme/theme'

const MAX_NAMED_ITEM_COUNT = 3

type Correction = 'missing' | 'found' | 'move'

const CORRECTION_STYLES: Record<Correction, { icon: IconName; tone: Tone }> = {
    missing: { icon: 'help', tone: 'warning' },
    found: { icon: 'map-marker-check-outline', tone: 'success' },
    move: { icon: 'truck-outline', tone: 'info' },
}

interface CorrectionCardProps {
    readonly correction: Correction
    readonly items: Item[]
    readonly buildRequest: (item: Item) => ActionRequest
}

/** Offers one action that brings the records in line with the count. Renders nothing without items. */
export function CorrectionCard({
    correction,
    items,
    buildRequest,
}: CorrectionCardProps): ReactNode {
    const { t } = useTranslation()
    const submit = useActionSubmit()
    const dialog = useDisclosure()
    const count = items.length
    const names = items
        .slice(0, MAX_NAMED_ITEM_COUNT)
        .map(({ name }) => name)
        .join(', ')
    const label = t(`stocktake.corrections.${correction}.action`, { count })

    async function applyCorrection(): Promise<void> {
        dialog.onClose()
        const confirmation = t(
            `stocktake.corrections.${correction}.confirmation`,
            { item: describeItems(t, items) },
        )
        if (
            await submit.submitRequests(items.map(buildRequest), confirmation)
        ) {
            submit.clearResult()
        }
    }

    return (
        count > 0 && (
            <TonalCard style={styles.card}>
                <ListRow
                    title={t(`stocktake.corrections.${correction}.title`, {
                        count,
                    })}
                    titleVariant="titleMedium"
                    subtitle={
                        count > MAX_NAMED_ITEM_COUNT
                            ? t('stocktake.andMore', {
                                  names,
                                  count: count - MAX_NAMED_ITEM_COUNT,
                              })
                            : names
                    }
                    leading={<IconCircle {...CORRECTION_STYLES[correction]} />}
                />
                <SubmitBar
                    submit={submit}
                    variant="tonal"
                    label={label}
                    onPress={
                        correction === 'missing'
                            ? dialog.onOpen
                            : applyCorrection
                    }
                />
                {dialog.isOpen && (
                    <ConfirmDialog
                        title={`${label}?`}
                        message={t('stocktake.missingConsequence')}
                        confirmLabel={t('items.menu.missing')}
                        onConfirm={applyCorrection}
                        onCancel={dialog.onClose}
                    />
                )}
            </TonalCard>
        )
    )
}

const styles = StyleSheet.create({
    card: { paddingTop: 8, paddingBottom: 4 },
})
