import type { Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '../../components/AppText'
import { ActionButton } from '../../components/controls/ActionButton'
import { Notice } from '../../components/feedback/Notice'
import { FormScrollView } from '../../components/forms/FormScrollView'
import { ActionBar } from '../../components/layout/ActionBar'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useCloseScreen } from '../../hooks/useCloseScreen'

interface DamageReportOfferProps {
    readonly item: Item
    /** The return's note, which becomes the report's description. */
    readonly note: string
}

export function DamageReportOffer({
    item,
    note,
}: DamageReportOfferProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    function openReportForm(): void {
        closeScreen()
        // The return can end a site worker's read access, so the form gets the name from here.
        router.push({
            pathname: `/items/${item.id}/maintenance/new`,
            params: {
                itemName: item.name,
                description: note,
                outOfService: 'true',
            },
        })
    }

    return (
        <RouteSheet
            title={t('assignment.damageOffer.title')}
            footer={
                <ActionBar>
                    <ActionButton
                        variant="tonal"
                        label={t('common.notNow')}
                        onPress={closeScreen}
                    />
                    <ActionButton
                        label={t('assignment.damageOffer.accept')}
                        onPress={openReportForm}
                    />
                </ActionBar>
            }
        >
            <FormScrollView isOnSheet>
                <Notice
                    tone="danger"
                    icon="alert-outline"
                    title={t('events.titles.returned_damaged', {
                        item: item.name,
                    })}
                />
                <AppText variant="bodyLarge">
                    {t('assignment.damageOffer.text')}
                </AppText>
            </FormScrollView>
        </RouteSheet>
    )
}
