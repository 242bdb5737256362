import type { ImportRowStatus } from '@tapcrib/domain'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '../../components/AppText'
import { SelectField } from '../../components/forms/SelectField'
import { toSiteOptions } from '../../components/items/toSiteOptions'
import { PageBlock } from '../../components/layout/PageBlock'
import { useMembership } from '../../context/MemberContext'
import { listColumnLabels, listUnusedLabels } from './columnLabels'
import { NewSitesNotice } from './NewSitesNotice'
import type { DraftStepProps } from './useImportFlow'

interface ReviewNotesProps extends DraftStepProps {
    readonly status: ImportRowStatus
    readonly hasRows: boolean
}

/** Explains what the import does with the rows that have `status`. */
export function ReviewNotes({
    flow,
    draft,
    status,
    hasRows,
}: ReviewNotesProps): ReactNode {
    const { t } = useTranslation()
    const { sites } = useMembership()
    const { rows, newSiteNames, columnMapping } = draft.preview
    const unusedLabels = listUnusedLabels(
        listColumnLabels(t, draft.preview),
        columnMapping,
    )
    // The site also decides whether such a row is new or existing.
    const isSiteNeeded =
        status !== 'invalid' &&
        rows.some((row) => row.siteName === null && row.status !== 'invalid')
    const notes: string[] = [t(`itemImport.review.${status}.note`)]
    if (status === 'new' && unusedLabels.length > 0) {
        const columns = unusedLabels.join(', ')
        notes.push(t('itemImport.review.unusedColumns', { columns }))
    }

    return (
        <PageBlock style={styles.notes}>
            {status === 'new' && newSiteNames.length > 0 && (
                <NewSitesNotice siteNames={newSiteNames} />
            )}
            {isSiteNeeded && (
                <SelectField
                    label={t('itemImport.review.defaultSite')}
                    options={toSiteOptions(sites)}
                    value={draft.options.siteId}
                    isReadOnly={flow.task.isRunning}
                    onChange={(siteId) => {
                        flow.changeSite(draft, siteId)
                    }}
                />
            )}
            {hasRows && (
                <AppText variant="bodyMedium" tone="muted">
                    {notes.join(' ')}
                </AppText>
            )}
        </PageBlock>
    )
}

const styles = StyleSheet.create({
    notes: { paddingVertical: 8 },
})
