import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import type { DocumentService } from '../documents'

/** Android's document providers give CSV files several types. The server validates the content. */
const SPREADSHEET_MIME_TYPES = [
    'text/*',
    'application/csv',
    'application/octet-stream',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
]

export const documents: DocumentService = {
    async pickSpreadsheet() {
        const { assets } = await getDocumentAsync({
            type: SPREADSHEET_MIME_TYPES,
            copyToCacheDirectory: true,
        })
        const asset = assets?.[0]
        if (!asset) {
            return null
        }
        // asset.size is absent if the provider does not report it.
        const file = new File(asset.uri)
        return { name: asset.name, sizeBytes: file.size, file }
    },
}
