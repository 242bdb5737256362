import type { FastifyInstance, FastifyRequest } from 'fastify'
import { runAsMember, runLongWrite } from '../../http/transactions'
import { parseImportFile } from './parseImportFile'
import { readUpload } from './readUpload'
import { importItems, previewImport, type ImportRequest } from './service'

export function registerImportRoutes(app: FastifyInstance): void {
    const options = { config: { access: 'createItems' } } as const

    app.post('/imports/preview', options, async (request) => {
        const input = await readImportRequest(request)
        return runAsMember(request, (context) => previewImport(context, input))
    })

    app.post('/imports', options, async (request) => {
        const input = await readImportRequest(request)
        return runLongWrite(request, (context) => importItems(context, input))
    })
}

/** Checks access first, then reads and parses the upload without holding a database connection. */
async function readImportRequest(
    request: FastifyRequest,
): Promise<ImportRequest> {
    await runAsMember(request, () => undefined)
    const { bytes, options } = await readUpload(request)
    const file = await parseImportFile(bytes, options)
    return { file, siteId: options.siteId }
}
