import {
    addCalendarDays,
    countDaysBetween,
    type IsoDate,
    type Member,
} from '@tapcrib/domain'
import { useState, type ReactElement, type ReactNode } from 'react'
import { SubmitBar } from '../../components/controls/SubmitBar'
import { RouteSheet } from '../../components/layout/RouteSheet'
import { useMembership } from '../../context/MemberContext'
import {
    useActionSubmit,
    type ActionRequest,
} from '../../hooks/useActionSubmit'
import { useAppDispatch, useAppSelector } from '../../store/hooks'
import { defaultsChanged } from '../../store/slices/recents'
import { DueDateField } from './DueDateField'
import { MemberPicker } from './MemberPicker'

interface HolderSheetProps {
    readonly title: string
    readonly subtitle: string
    /** The members with this home site are listed first. */
    readonly siteId: string
    readonly excludedMemberId?: string | null
    readonly warning?: ReactElement
    readonly getSubmitLabel: (holderName: string) => string
    readonly getConfirmation: (holderName: string) => string
    readonly buildRequests: (
        holderId: string,
        dueAt: IsoDate,
    ) => ActionRequest[]
    readonly onDone: () => void
}

/** Takes a holder and a due date, which starts at the period that was used last. */
export function HolderSheet({
    title,
    subtitle,
    siteId,
    excludedMemberId,
    warning,
    getSubmitLabel,
    getConfirmation,
    buildRequests,
    onDone,
}: HolderSheetProps): ReactNode {
    const dispatch = useAppDispatch()
    const submit = useActionSubmit()
    const { today } = useMembership()
    const lastDayCount = useAppSelector((state) => state.recents.dueDayCount)
    const [holder, setHolder] = useState<Member>()
    const [dueAt, setDueAt] = useState(addCalendarDays(today, lastDayCount))

    async function submitChoice({ id, displayName }: Member): Promise<void> {
        if (
            await submit.submitRequests(
                buildRequests(id, dueAt),
                getConfirmation(displayName),
            )
        ) {
            dispatch(
                defaultsChanged({
                    dueDayCount: countDaysBetween(today, dueAt),
                }),
            )
            onDone()
        }
    }

    return (
        <RouteSheet
            title={title}
            subtitle={subtitle}
            footer={
                <SubmitBar
                    submit={submit}
                    label={holder ? getSubmitLabel(holder.displayName) : title}
                    isDisabled={!holder}
                    onPress={() => holder && submitChoice(holder)}
                />
            }
        >
            <MemberPicker
                siteId={siteId}
                excludedMemberId={excludedMemberId}
                selectedMemberId={holder?.id}
                header={warning}
                onSelect={setHolder}
            />
            <DueDateField dueAt={dueAt} onChange={setDueAt} />
        </RouteSheet>
    )
}
