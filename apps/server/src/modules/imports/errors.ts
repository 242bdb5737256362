import { MAX_IMPORT_ROW_COUNT, type FileErrorReason } from '@tapcrib/domain'
import { HttpError } from '../../http/errors'

export class InvalidFileError extends HttpError {
    constructor(reason: FileErrorReason, message: string, rowNumber?: number) {
        super({
            code: 'invalid_input',
            message,
            reason,
            fields: { file: message },
            rowNumber,
        })
    }
}

export class FileLimitError extends HttpError {
    constructor(reason: FileErrorReason, limitText: string) {
        super({
            code: 'too_large',
            message: `file must have at most ${limitText}`,
            reason,
        })
    }
}

export class RowLimitError extends FileLimitError {
    constructor() {
        super('too_many_rows', `${MAX_IMPORT_ROW_COUNT} rows`)
    }
}
