import Papa from 'papaparse'

/** Returns the rows of every CSV file that `app` shared, as objects keyed by header. */
export function listSharedRows(app) {
    return app.controls
        .getRecords()
        .sharedFiles.flatMap(
            ({ text }) =>
                Papa.parse(text, { header: true, skipEmptyLines: true }).data,
        )
}
