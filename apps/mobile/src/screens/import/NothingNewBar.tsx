import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/controls/ActionButton'
import { FailureNotice } from '../../components/feedback/FailureNotice'
import { Notice } from '../../components/feedback/Notice'
import { ActionBar } from '../../components/layout/ActionBar'
import { useCountItemsQuery } from '../../store/endpoints/itemApi'
import type { ImportFlow } from './useImportFlow'

interface NothingNewBarProps {
    readonly flow: ImportFlow
    readonly hasExistingRows: boolean
}

/** The footer of a review without new rows. */
export function NothingNewBar({
    flow,
    hasExistingRows,
}: NothingNewBarProps): ReactNode {
    const { t } = useTranslation()
    const untaggedCount = useCountItemsQuery({}).data?.untagged ?? 0
    const isTaggingNext = hasExistingRows && untaggedCount > 0

    const notice = flow.task.failure ? (
        <FailureNotice failure={flow.task.failure} />
    ) : (
        <Notice
            tone="info"
            icon="information-outline"
            title={t('itemImport.review.nothingNew')}
            text={
                isTaggingNext
                    ? t('itemImport.result.untagged', { count: untaggedCount })
                    : undefined
            }
        />
    )

    function leaveImport(): void {
        if (isTaggingNext) {
            router.replace('/tagging')
        } else {
            router.dismissTo('/inventory')
        }
    }

    return (
        <ActionBar notice={notice}>
            <ActionButton
                variant={hasExistingRows ? 'tonal' : 'primary'}
                label={t('itemImport.review.changeFile')}
                isBusy={flow.task.isRunning}
                onPress={flow.chooseFile}
            />
            {hasExistingRows && (
                <ActionButton
                    label={t(
                        isTaggingNext
                            ? 'itemImport.result.startTagging'
                            : 'common.done',
                    )}
                    onPress={leaveImport}
                />
            )}
        </ActionBar>
    )
}
