import type {
    ColumnMapping,
    ImportOptions,
    ImportPreview,
    ImportResult,
} from '@tapcrib/domain'
import { useNavigation } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'
import { toFailure } from '../../api/ApiError'
import { useServices } from '../../context/ServicesContext'
import { useAsyncTask, type AsyncTask } from '../../hooks/useAsyncTask'
import { useNewItemSiteId } from '../../hooks/useNewItemSiteId'
import { describeFailure } from '../../i18n/describeFailure'
import type { PickedDocument } from '../../services/documents'
import { useAppDispatch } from '../../store/hooks'
import { defaultsChanged } from '../../store/slices/recents'
import { snackbarShown } from '../../store/slices/snackbar'
import { importItems, previewImport } from '../../store/thunks/imports'
import { invalidateAllQueries } from '../../store/thunks/invalidation'
import { requestSyncAndWait } from '../../store/thunks/sync'

/** `preview` is the server's answer for `options`, so importing with them does what it shows. */
export interface ImportDraft {
    document: PickedDocument
    options: ImportOptions
    preview: ImportPreview
}

type ImportStep =
    | { name: 'file' | 'importing' | 'syncing' }
    | { name: 'columns' | 'review'; draft: ImportDraft }
    | { name: 'result'; result: ImportResult }

export interface ImportFlow {
    step: ImportStep
    task: AsyncTask
    chooseFile: () => void
    /** Reads the file with another sheet or header row, and guesses the columns again. */
    changeTable: (draft: ImportDraft, table: ImportOptions) => void
    confirmColumns: (draft: ImportDraft, mapping: ColumnMapping) => void
    changeSite: (draft: ImportDraft, siteId: string | undefined) => void
    startImport: (draft: ImportDraft) => void
    showPreviousStep: () => void
}

export interface DraftStepProps {
    readonly flow: ImportFlow
    readonly draft: ImportDraft
}

export function useImportFlow(): ImportFlow {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const navigation = useNavigation()
    const { documents, haptics } = useServices()
    const defaultSiteId = useNewItemSiteId()
    const task = useAsyncTask()
    const { runTask, clearResult } = task
    const [step, setStep] = useState<ImportStep>({ name: 'file' })

    async function loadPreview(
        name: 'columns' | 'review',
        document: PickedDocument,
        options: ImportOptions,
    ): Promise<void> {
        const preview = await dispatch(previewImport(document, options))
        // The user may have navigated back while the request was pending.
        setStep((currentStep) =>
            currentStep === step
                ? { name, draft: { document, options, preview } }
                : currentStep,
        )
    }

    async function pickImportFile(): Promise<void> {
        const document = await documents.pickSpreadsheet()
        if (document) {
            await loadPreview('columns', document, { siteId: defaultSiteId })
        }
    }

    async function reviewRows(
        draft: ImportDraft,
        columnMapping: ColumnMapping,
    ): Promise<void> {
        if (shallowEqual(columnMapping, draft.preview.columnMapping)) {
            setStep({ name: 'review', draft })
        } else {
            const options = { ...draft.options, columnMapping }
            await loadPreview('review', draft.document, options)
        }
    }

    /** The import continues if the user closes its screen. */
    function showOutcomeIfClosed(text: string): void {
        if (!navigation.isFocused()) {
            dispatch(snackbarShown(text))
        }
    }

    async function runImport(draft: ImportDraft): Promise<void> {
        const { document, options } = draft
        setStep({ name: 'importing' })
        const result = await dispatch(importItems(document, options)).catch(
            (error: unknown) => {
                setStep({ name: 'review', draft })
                showOutcomeIfClosed(
                    t('itemImport.progress.failed', {
                        reason: describeFailure(t, toFailure(error)),
                    }),
                )
                throw error
            },
        )
        setStep({ name: 'syncing' })
        if (options.siteId) {
            // The same file then matches the same items the next time.
            dispatch(defaultsChanged({ newItemSiteId: options.siteId }))
        }
        await dispatch(requestSyncAndWait())
        dispatch(invalidateAllQueries())
        haptics.playPattern('success')
        setStep({ name: 'result', result })
        showOutcomeIfClosed(
            t('itemImport.result.created', { count: result.createdCount }),
        )
    }

    return {
        step,
        task,
        chooseFile: () => void runTask(pickImportFile),
        changeTable: ({ document, options: { siteId } }, table) =>
            void runTask(() =>
                loadPreview('columns', document, { ...table, siteId }),
            ),
        confirmColumns: (draft, mapping) =>
            void runTask(() => reviewRows(draft, mapping)),
        changeSite: ({ document, options }, siteId) =>
            void runTask(() =>
                loadPreview('review', document, { ...options, siteId }),
            ),
        startImport: (draft) => void runTask(() => runImport(draft)),
        showPreviousStep: () => {
            clearResult()
            setStep(
                step.name === 'review'
                    ? { ...step, name: 'columns' }
                    : { name: 'file' },
            )
        },
    }
}
