import { formatTagUid, type Item } from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog'
import { SubmitNotice } from '../../components/feedback/SubmitNotice'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { ActionBar } from '../../components/layout/ActionBar'
import { IconCircle } from '../../components/layout/IconCircle'
import { ListRow } from '../../components/layout/ListRow'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { joinParts } from '../../utils/joinParts'
import { LinkTagStep } from './LinkTagStep'
import { WriteTagSheet } from './WriteTagSheet'

export function TagSheet(): ReactNode {
    const { t } = useTranslation()

    return (
        <ItemActionGate actionType="edit_item" title={t('items.menu.tag')}>
            {({ item }) => <TagSteps item={item} />}
        </ItemActionGate>
    )
}

interface TagStepsProps {
    readonly item: Item
}

function TagSteps({ item }: TagStepsProps): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()
    const submit = useActionSubmit()
    const [step, setStep] = useState<'menu' | 'link' | 'write' | 'unlink'>(
        item.tagUid ? 'menu' : 'link',
    )

    async function saveTag(tagUid: string | null): Promise<void> {
        const confirmation = t(tagUid ? 'tags.linked' : 'tags.unlinked', {
            item: item.name,
        })
        if (
            await submit.submitRequests(
                [{ type: 'edit_item', itemId: item.id, payload: { tagUid } }],
                confirmation,
            )
        ) {
            closeScreen()
        }
    }

    const menuEntries = [
        { step: 'write', icon: 'nfc-tap', isShown: item.status !== 'retired' },
        {
            step: 'link',
            icon: 'swap-horizontal',
            isShown: item.status !== 'retired',
        },
        { step: 'unlink', icon: 'link-variant-off', isShown: true },
    ] as const

    if (step === 'write' && item.tagUid) {
        return (
            <WriteTagSheet isRoute tagUid={item.tagUid} onClose={closeScreen} />
        )
    }
    return (
        <RouteSheet
            title={t('items.menu.tag')}
            subtitle={joinParts([
                item.name,
                item.tagUid && formatTagUid(item.tagUid),
            ])}
            footer={
                <ActionBar notice={<SubmitNotice failure={submit.failure} />}>
                    <ActionButton
                        variant="tonal"
                        label={t('common.cancel')}
                        isBusy={submit.isSubmitting}
                        onPress={closeScreen}
                    />
                </ActionBar>
            }
        >
            {step === 'link' && (
                <LinkTagStep
                    itemId={item.id}
                    isEnabled={!submit.isSubmitting && !submit.isBlocked}
                    onTag={(tagUid) => void saveTag(tagUid)}
                />
            )}
            {(step === 'menu' || step === 'unlink') && (
                <ScrollView>
                    {menuEntries
                        .filter(({ isShown }) => isShown)
                        .map((entry) => (
                            <ListRow
                                key={entry.step}
                                title={t(`tags.${entry.step}.title`)}
                                subtitle={t(`tags.${entry.step}.summary`)}
                                leading={<IconCircle icon={entry.icon} />}
                                onPress={() => {
                                    setStep(entry.step)
                                }}
                            />
                        ))}
                </ScrollView>
            )}
            {step === 'unlink' && (
                <ConfirmDialog
                    title={t('tags.unlink.question')}
                    message={t('tags.unlink.consequence', { item: item.name })}
                    confirmLabel={t('tags.unlink.confirm')}
                    isDestructive
                    onConfirm={() => {
                        setStep('menu')
                        return saveTag(null)
                    }}
                    onCancel={() => {
                        setStep('menu')
                    }}
                />
            )}
        </RouteSheet>
    )
}
