import type { Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { Notice } from '../../components/feedback/Notice'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { describeItems } from '../../components/items/describeItems'
import { ActionBar } from '../../components/layout/ActionBar'
import { RouteSheet } from '../../components/layout/RouteSheet'

interface DamageReportOfferProps {
    readonly items: Item[]
    /** The return's note, which becomes the report's description. */
    readonly note?: string | null
    readonly onClose: () => void
}

export function DamageReportOffer({
    items,
    note,
    onClose,
}: DamageReportOfferProps): ReactNode {
    const { t } = useTranslation()

    /** Stacks one form for each item. Closing one reveals the next. */
    function openReportForms(): void {
        onClose()
        for (const { id, name } of items) {
            // The return can end a site worker's read access, so the form gets the name from here.
            router.push({
                pathname: `/items/${id}/maintenance/new`,
                params: {
                    itemName: name,
                    description: note ?? '',
                    outOfService: 'true',
                },
            })
        }
    }

    return (
        <RouteSheet
            title={t('assignment.damageOffer.title')}
            footer={
                <ActionBar>
                    <ActionButton
                        variant="tonal"
                        label={t('common.notNow')}
                        onPress={onClose}
                    />
                    <ActionButton
                        label={t('assignment.damageOffer.accept')}
                        onPress={openReportForms}
                    />
                </ActionBar>
            }
        >
            <FormScrollView isOnSheet>
                <Notice
                    tone="danger"
                    icon="alert-outline"
                    title={t('events.titles.returned_damaged', {
                        item: describeItems(t, items),
                    })}
                />
                <AppText variant="bodyLarge">
                    {t('assignment.damageOffer.text')}
                </AppText>
            </FormScrollView>
        </RouteSheet>
    )
}
