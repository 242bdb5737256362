import {
    createObjectSchema,
    idField,
    MAX_IMPORT_BYTES,
    stringField,
    type ImportOptions,
} from '@tapcrib/domain'
import type { FastifyRequest } from 'fastify'
import * as yup from 'yup'
import { InvalidInputError } from '../../http/errors'
import { validateInput } from '../../http/input'
import { readFileForm } from '../../http/multipart'
import { FileLimitError } from './errors'

const columnField = yup
    .mixed(
        (value): value is number | string =>
            typeof value === 'number' || typeof value === 'string',
    )
    .typeError('${path} must be a column index or header')
    .nullable()

const optionsSchema = createObjectSchema({
    sheetName: stringField,
    headerRowNumber: yup
        .number()
        .typeError('${path} must be a number')
        .integer(),
    columnMapping: createObjectSchema({
        name: columnField,
        category: columnField,
        serial: columnField,
        siteName: columnField,
        tagUid: columnField,
    })
        .default(undefined)
        .optional(),
    siteId: idField,
})

export async function readUpload(
    request: FastifyRequest,
): Promise<{ bytes: Buffer; options: ImportOptions }> {
    const { file, fields } = await readFileForm(
        request,
        MAX_IMPORT_BYTES,
        new FileLimitError('file_too_large', `${MAX_IMPORT_BYTES} bytes`),
    )
    const options = validateInput(optionsSchema, {
        ...fields,
        columnMapping: parseColumnMapping(fields.columnMapping),
    })
    return { bytes: file, options }
}

/** A part with the content type application/json arrives parsed. */
function parseColumnMapping(value: unknown): unknown {
    try {
        return typeof value === 'string' ? JSON.parse(value) : value
    } catch {
        throw new InvalidInputError({
            columnMapping: 'columnMapping must be JSON',
        })
    }
}
