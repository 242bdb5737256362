import type {
    DocumentService,
    PickedDocument,
    SharingService,
} from '@tapcrib/mobile/services/documents'
import type { DeviceState } from './deviceState'

export interface DocumentControls {
    /** Sets the file that the next document pick returns. */
    setNextDocument: (
        name: string,
        content: string | Uint8Array<ArrayBuffer>,
    ) => void
}

export interface DocumentOptions {
    /** Runs if `setNextDocument` was not called. By default the user cancels. */
    pickDocument?: DocumentService['pickSpreadsheet']
    onShareFile?: (fileName: string, text: string) => void
}

export function createDocuments({
    pickDocument = () => Promise.resolve(null),
}: DocumentOptions): { service: DocumentService; controls: DocumentControls } {
    let nextDocument: PickedDocument | null = null
    return {
        service: {
            pickSpreadsheet: async () => {
                const document = nextDocument ?? (await pickDocument())
                nextDocument = null
                return document
            },
        },
        controls: {
            setNextDocument: (name, content) => {
                const file = new File([content], name)
                nextDocument = { name, sizeBytes: file.size, file }
            },
        },
    }
}

export function createSharing(
    { records }: DeviceState,
    { onShareFile }: DocumentOptions,
): SharingService {
    return {
        shareText: (text) => {
            records.updateState(({ sharedTexts }) => ({
                sharedTexts: [...sharedTexts, text],
            }))
            return Promise.resolve()
        },
        createCsvFile: (fileName) => {
            let text = ''
            return Promise.resolve({
                appendText: (chunk) => {
                    text += chunk
                    return Promise.resolve()
                },
                openShareSheet: () => {
                    records.updateState(({ sharedFiles }) => ({
                        sharedFiles: [...sharedFiles, { fileName, text }],
                    }))
                    onShareFile?.(fileName, text)
                    return Promise.resolve()
                },
                deleteFile: () => {
                    text = ''
                    records.updateState(({ deletedFileNames }) => ({
                        deletedFileNames: [...deletedFileNames, fileName],
                    }))
                    return Promise.resolve()
                },
            })
        },
    }
}
