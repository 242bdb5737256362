import {
    getAttachedPhotoKeys,
    type AuditEvent,
    type Conflict,
} from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Divider } from 'react-native-paper'
import { describeEvent } from '../../components/events/describeEvent'
import { useEventWording } from '../../components/events/EventWording'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { PageBlock } from '../../components/layout/PageBlock'
import { SectionHeader } from '../../components/layout/SectionHeader'
import { ChangeRow } from '../../components/sync/ChangeRow'
import { describeAction } from '../../components/sync/describeAction'
import { PhotoBlock } from '../../components/sync/PhotoBlock'
import { RefusalCard } from '../../components/sync/RefusalCard'
import { useMembership } from '../../context/MemberContext'
import { useAsyncTask } from '../../hooks/useAsyncTask'
import { useIsOffline } from '../../hooks/useIsOffline'
import { useReviewConflictMutation } from '../../store/endpoints/conflictApi'
import { useAppDispatch } from '../../store/hooks'
import { snackbarShown } from '../../store/slices/snackbar'
import { getTargetName } from '../../sync/getTargetName'

/** An action that took longer than this to reach the server counts as done offline. */
const OFFLINE_DELAY_MS = 60_000

interface ConflictCardProps {
    readonly conflict: Conflict
}

export function ConflictCard({ conflict }: ConflictCardProps): ReactNode {
    const { t } = useTranslation()
    const { getMemberName } = useMembership()
    const dispatch = useAppDispatch()
    const isOffline = useIsOffline()
    const [reviewConflict] = useReviewConflictMutation()
    const { isRunning, hasSucceeded, failure, runTask } = useAsyncTask()
    const { action, recordedEvent, reviewedAt } = conflict
    const itemName =
        conflict.itemName ??
        (action.type === 'create_item'
            ? action.payload.name
            : t('sync.unknownItem'))

    async function markReviewed(): Promise<void> {
        await reviewConflict(conflict.id).unwrap()
        dispatch(snackbarShown(t('conflicts.confirmation', { item: itemName })))
    }

    const reviewButton = {
        label: t('conflicts.markReviewed'),
        accessibilityLabel: t('conflicts.markNamedReviewed', {
            item: itemName,
        }),
        isDisabled: isOffline || hasSucceeded,
        isBusy: isRunning,
        onPress: () => runTask(markReviewed),
    }

    return (
        <RefusalCard
            refusal={{ ...conflict, itemName }}
            button={reviewedAt === null ? reviewButton : undefined}
        >
            {recordedEvent && <RecordedSection event={recordedEvent} />}
            <NotAppliedSection conflict={conflict} />
            {reviewedAt !== null && (
                <>
                    <Divider horizontalInset style={styles.divider} />
                    <ChangeRow
                        icon="eye-check-outline"
                        tone="neutral"
                        title={t('conflicts.reviewedBy', {
                            member: getMemberName(conflict.reviewedBy),
                        })}
                        at={reviewedAt}
                    />
                </>
            )}
            <PageBlock>
                <FailureNotice failure={failure} />
            </PageBlock>
        </RefusalCard>
    )
}

interface RecordedSectionProps {
    readonly event: AuditEvent
}

function RecordedSection({ event }: RecordedSectionProps): ReactNode {
    const wording = useEventWording()

    return (
        <>
            <SectionHeader title={wording.t('conflicts.recorded')} />
            <ChangeRow
                icon="check"
                tone="success"
                title={describeEvent(event, wording).shortTitle}
                subtitle={wording.t('events.by', {
                    member: wording.getMemberName(event.actorId),
                })}
                at={event.at}
            />
        </>
    )
}

function NotAppliedSection({ conflict }: ConflictCardProps): ReactNode {
    const { members, sites } = useMembership()
    const wording = useEventWording()
    const { action, actorId, receivedAt } = conflict
    const delayMs = Date.parse(receivedAt) - Date.parse(action.at)

    return (
        <>
            <SectionHeader title={wording.t('conflicts.notApplied')} />
            <ChangeRow
                {...describeAction(
                    action,
                    getTargetName(action, { members, sites }),
                    wording,
                )}
                icon="cloud-alert-outline"
                tone="danger"
                subtitle={wording.t(
                    delayMs > OFFLINE_DELAY_MS
                        ? 'conflicts.byWhileOffline'
                        : 'events.by',
                    {
                        member: wording.getMemberName(actorId),
                    },
                )}
                // The phone's clock can be ahead of the server's.
                at={delayMs < 0 ? receivedAt : action.at}
            />
            <PhotoBlock photoKeys={getAttachedPhotoKeys(action)} />
        </>
    )
}

const styles = StyleSheet.create({
    divider: { marginVertical: 8 },
})
