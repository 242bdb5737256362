// These are thunks and not endpoints, because a file and 20,000 preview rows do not belong in the store.
import {
    MAX_IMPORT_BYTES,
    type ImportOptions,
    type ImportPreview,
    type ImportResult,
} from '@tapcrib/domain'
import { ApiError } from '../../api/ApiError'
import type { PickedDocument } from '../../services/documents'
import type { AppThunk } from '../types'

/** Allows for the largest file on a slow connection. */
const IMPORT_TIMEOUT_MS = 180_000

export function previewImport(
    document: PickedDocument,
    options: ImportOptions,
): AppThunk<Promise<ImportPreview>> {
    return uploadDocument('/imports/preview', document, options)
}

export function importItems(
    document: PickedDocument,
    options: ImportOptions,
): AppThunk<Promise<ImportResult>> {
    return uploadDocument('/imports', document, options)
}

function uploadDocument<Body>(
    path: string,
    { file, sizeBytes }: PickedDocument,
    options: ImportOptions,
): AppThunk<Promise<Body>> {
    return async (_dispatch, getState, { apiClient }) => {
        if (sizeBytes > MAX_IMPORT_BYTES) {
            throw new ApiError({
                code: 'too_large',
                reason: 'file_too_large',
                message: `file must have at most ${MAX_IMPORT_BYTES} bytes, received ${sizeBytes}`,
            })
        }
        return apiClient.sendRequest<Body>('POST', path, {
            body: buildForm(file, options),
            headers: { 'X-Device-Id': getState().preferences.deviceId },
            timeoutMs: IMPORT_TIMEOUT_MS,
        })
    }
}

function buildForm(file: Blob, options: ImportOptions): FormData {
    const form = new FormData()
    for (const [name, value] of Object.entries(options)) {
        if (value !== undefined) {
            form.append(
                name,
                typeof value === 'string' ? value : JSON.stringify(value),
            )
        }
    }
    form.append('file', file)
    return form
}
