export interface PickedDocument {
    name: string
    sizeBytes: number
    /** A part for a `FormData` body. */
    file: Blob
}

export interface DocumentService {
    /** Returns null if the user cancelled. */
    pickSpreadsheet: () => Promise<PickedDocument | null>
}

/** A CSV file that is written in chunks, so that a long export is never held in memory. */
export interface CsvFile {
    appendText: (text: string) => Promise<void>
    openShareSheet: () => Promise<void>
    deleteFile: () => Promise<void>
}

export interface SharingService {
    shareText: (text: string) => Promise<void>
    createCsvFile: (fileName: string) => Promise<CsvFile>
}
