import type { FastifyRequest } from 'fastify'
import { InvalidInputError, type HttpError } from './errors'

const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 10_000 }
const MAX_FIELD_BYTES = FORM_LIMITS.fields * FORM_LIMITS.fieldSize

interface FileForm {
    file: Buffer
    /** The other fields, without the empty ones. */
    fields: Record<string, unknown>
}

/** Reads a multipart body with one `file`. Throws `sizeError` if it exceeds `maxFileBytes`. */
export async function readFileForm(
    request: FastifyRequest,
    maxFileBytes: number,
    sizeError: HttpError,
): Promise<FileForm> {
    if (
        Number(request.headers['content-length']) >
        maxFileBytes + MAX_FIELD_BYTES
    ) {
        throw sizeError
    }
    const { file, ...fields } = await readParts(request, maxFileBytes).catch(
        (error: unknown) => {
            const { RequestFileTooLargeError } = request.server.multipartErrors
            throw error instanceof RequestFileTooLargeError
                ? sizeError
                : new InvalidInputError({
                      file: 'file must be the only file in a multipart/form-data body',
                  })
        },
    )
    if (!Buffer.isBuffer(file)) {
        throw new InvalidInputError({ file: 'file must be an uploaded file' })
    }
    return { file, fields }
}

async function readParts(
    request: FastifyRequest,
    fileSize: number,
): Promise<Record<string, unknown>> {
    const entries: [string, unknown][] = []
    for await (const part of request.parts({
        limits: { ...FORM_LIMITS, fileSize },
    })) {
        const value = part.type === 'file' ? await part.toBuffer() : part.value
        entries.push([part.fieldname, value])
    }
    return Object.fromEntries(entries.filter(([, value]) => value !== ''))
}
