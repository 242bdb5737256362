import { yupResolver } from '@hookform/resolvers/yup'
import { payloadSchemas, type ActionPayload, type Item } from '@tapcrib/domain'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useController, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { ActionButton } from '../../components/controls/ActionButton'
import { RadioRow } from '../../components/controls/RadioRow'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { MessageState } from '../../components/feedback/MessageState'
import { DiscardGuard } from '../../components/forms/DiscardGuard'
import { NoteField } from '../../components/forms/NoteField'
import { describeItems } from '../../components/items/describeItems'
import { ItemActionGate } from '../../components/items/ItemActionGate'
import { IconCircle } from '../../components/layout/IconCircle'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { DirectoryPlaceholder } from '../../components/sync/DirectoryPlaceholder'
import { useMembership } from '../../context/MemberContext'
import { useActionSubmit } from '../../hooks/useActionSubmit'
import { useCloseScreen } from '../../hooks/useCloseScreen'
import { buildMoveRequest } from './buildMoveRequest'

export function MoveItemSheet(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return (
        <ItemActionGate actionType="move_item" title={t('items.menu.move')}>
            {({ item }) => <MoveSheet items={[item]} onDone={closeScreen} />}
        </ItemActionGate>
    )
}

interface MoveSheetProps {
    readonly items: Item[]
    readonly notice?: ReactNode
    readonly onDone: () => void
}

export function MoveSheet({
    items,
    notice,
    onDone,
}: MoveSheetProps): ReactNode {
    const { t } = useTranslation()
    const { sites, getSiteName } = useMembership()
    const submit = useActionSubmit()
    const destinations = sites.filter(
        ({ id, archived }) =>
            !archived && items.some(({ siteId }) => siteId !== id),
    )
    const { control, handleSubmit } = useForm<ActionPayload<'move_item'>>({
        resolver: yupResolver(payloadSchemas.move_item),
        defaultValues: {
            toSiteId: destinations.length === 1 ? destinations[0]?.id : '',
            note: '',
        },
    })
    const destination = useController({ control, name: 'toSiteId' })
    const note = useWatch({ control, name: 'note' })
    const destinationName = getSiteName(destination.field.value)
    const originNames = [
        ...new Set(items.map(({ siteId }) => getSiteName(siteId))),
    ]

    const moveItems = handleSubmit(async (payload) => {
        const movedItems = items.filter(
            ({ siteId }) => siteId !== payload.toSiteId,
        )
        const confirmation = t('itemActions.move.confirmation', {
            item: describeItems(t, movedItems),
            site: destinationName,
        })
        if (
            await submit.submitRequests(
                movedItems.map((item) => buildMoveRequest(item, payload)),
                confirmation,
            )
        ) {
            onDone()
        }
    })

    function describeItemsAt(siteId: string): string | undefined {
        const names = items
            .filter((item) => item.siteId === siteId)
            .map(({ name }) => name)
        return names.length > 0
            ? t('itemActions.move.alreadyThere', { items: names.join(', ') })
            : undefined
    }

    if (destinations.length === 0) {
        return (
            <RouteSheet title={t('items.menu.move')}>
                {sites.length === 0 ? (
                    <DirectoryPlaceholder />
                ) : (
                    <NoOtherSiteState />
                )}
            </RouteSheet>
        )
    }
    return (
        <RouteSheet
            title={t('items.menu.move')}
            subtitle={describeItems(t, items)}
            footer={
                <SubmitBar
                    submit={submit}
                    label={
                        destinationName
                            ? t('itemActions.move.submit', {
                                  site: destinationName,
                              })
                            : t('items.menu.move')
                    }
                    isDisabled={!destinationName}
                    onPress={moveItems}
                />
            }
        >
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.destinations}
            >
                {notice}
                <SectionHeader
                    title={t('itemActions.move.from', {
                        site: originNames.join(', '),
                    })}
                />
                {destinations.map(({ id, name }) => (
                    <RadioRow
                        key={id}
                        title={name}
                        subtitle={describeItemsAt(id)}
                        leading={<IconCircle icon="map-marker-outline" />}
                        isChecked={id === destination.field.value}
                        onPress={() => {
                            destination.field.onChange(id)
                        }}
                    />
                ))}
            </ScrollView>
            <NoteField control={control} name="note" />
            <DiscardGuard
                hasUnsavedChanges={Boolean(note) && !submit.isSubmitting}
            />
        </RouteSheet>
    )
}

function NoOtherSiteState(): ReactNode {
    const { t } = useTranslation()
    const closeScreen = useCloseScreen()

    return (
        <MessageState
            icon="map-marker-plus-outline"
            title={t('itemActions.move.noSite')}
            hint={t('itemActions.move.noSiteHint')}
        >
            <ActionButton
                label={t('itemActions.move.openSites')}
                onPress={() => {
                    closeScreen()
                    router.push('/sites')
                }}
            />
        </MessageState>
    )
}

const styles = StyleSheet.create({
    destinations: { paddingBottom: 8 },
})
