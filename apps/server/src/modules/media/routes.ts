import { randomUUID } from 'node:crypto'
import {
    createEnumField,
    createObjectSchema,
    idField,
    MAX_PHOTO_BYTES,
} from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { getIdempotencyKey, validateInput } from '../../http/input'
import { readFileForm } from '../../http/multipart'
import { runAsMember } from '../../http/transactions'
import { encodePhoto, PHOTO_SIZES, PhotoTooLargeError } from './encodePhoto'
import { readPhotoFile, runWithStagedPhoto } from './photoFiles'
import { getReadablePhotoId, savePhoto } from './service'

const paramsSchema = createObjectSchema({ key: idField.required() })
const querySchema = createObjectSchema({
    size: createEnumField(PHOTO_SIZES).default('full'),
})

export function registerMediaRoutes(app: FastifyInstance): void {
    const { config } = app.dependencies

    // No transaction is open while the file is received, decoded or written.
    app.post('/media', { config: { access: 'member' } }, async (request) => {
        const key = await runAsMember(
            request,
            () => getIdempotencyKey(request) ?? randomUUID(),
        )
        const { file } = await readFileForm(
            request,
            MAX_PHOTO_BYTES,
            new PhotoTooLargeError(),
        )
        const photo = await encodePhoto(file)
        await runWithStagedPhoto(config, photo, (publishPhoto) =>
            runAsMember(request, (context) =>
                savePhoto(context, key, publishPhoto),
            ),
        )
        return { key }
    })

    app.get(
        '/media/:key',
        { config: { access: 'member' } },
        async (request, reply) => {
            const photoId = await runAsMember(request, (context) =>
                getReadablePhotoId(
                    context,
                    validateInput(paramsSchema, request.params).key,
                ),
            )
            const { size } = validateInput(querySchema, request.query)
            const file = await readPhotoFile(config, photoId, size)
            return reply.type('image/jpeg').send(file)
        },
    )
}
