import {
    addCalendarDays,
    countDaysBetween,
    type IsoDate,
    type Item,
    type Member,
} from '@tapcrib/domain'
import { useState, type ReactNode } from 'react'
import { Divider } from 'react-native-paper'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useMembership } from '../../context/MemberContext'
import {
    useActionSubmit,
    type ActionRequest,
} from '../../hooks/useActionSubmit'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { defaultsChanged } from '../../store/slices/recents'
import { DueDateField } from './DueDateField'
import { MemberPicker } from './MemberPicker'

interface HolderSheetProps {
    readonly title: string
    readonly subtitle: string
    /** The first item's site orders the members, and its holder is not offered. */
    readonly items: Item[]
    readonly notice?: ReactNode
    /** Replaces the period that was used last, and keeps the choice from being stored as that period. */
    readonly initialDueAt?: IsoDate
    readonly getSubmitLabel: (holderName: string) => string
    readonly getConfirmation: (holderName: string) => string
    readonly buildRequest: (
        item: Item,
        choice: { holderId: string; dueAt: IsoDate },
    ) => ActionRequest
    readonly onDone: () => void
}

/** Takes a holder and a due date, which starts at the period that was used last. */
export function HolderSheet({
    title,
    subtitle,
    items,
    notice,
    initialDueAt,
    getSubmitLabel,
    getConfirmation,
    buildRequest,
    onDone,
}: HolderSheetProps): ReactNode {
    const dispatch = useAppDispatch()
    const submit = useActionSubmit()
    const { members, today } = useMembership()
    // The search results need the space above the keyboard. Choosing a member closes it.
    const isSearching = useIsKeyboardVisible()
    const lastDayCount = useAppSelector((state) => state.recents.dueDayCount)
    const candidates = members.filter(
        ({ id, active }) => active && id !== items[0]?.holderId,
    )
    const [selectedMember, setSelectedMember] = useState<Member>()
    const holder = candidates.length === 1 ? candidates[0] : selectedMember
    const [dueAt, setDueAt] = useState(
        initialDueAt ?? addCalendarDays(today, lastDayCount),
    )

    async function submitChoice({ id, displayName }: Member): Promise<void> {
        if (
            await submit.submitRequests(
                items.map((item) =>
                    buildRequest(item, { holderId: id, dueAt }),
                ),
                getConfirmation(displayName),
            )
        ) {
            if (!initialDueAt) {
                dispatch(
                    defaultsChanged({
                        dueDayCount: countDaysBetween(today, dueAt),
                    }),
                )
            }
            onDone()
        }
    }

    return (
        <RouteSheet
            title={title}
            subtitle={subtitle}
            footer={
                !isSearching && (
                    <SubmitBar
                        submit={submit}
                        label={
                            holder ? getSubmitLabel(holder.displayName) : title
                        }
                        isDisabled={!holder}
                        onPress={() => holder && submitChoice(holder)}
                    />
                )
            }
        >
            <MemberPicker
                siteId={items[0]?.siteId ?? ''}
                candidates={candidates}
                selectedMemberId={holder?.id}
                header={<>{notice}</>}
                onSelect={setSelectedMember}
            />
            {!isSearching && (
                <>
                    <Divider />
                    <DueDateField dueAt={dueAt} onChange={setDueAt} />
                </>
            )}
        </RouteSheet>
    )
}
