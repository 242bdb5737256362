import Fastify from 'fastify'
import { expect, it, onTestFinished } from 'vitest'
import { buildPreview } from './buildPreview'

it('requests the bundle that the page loads', async () => {
    const bundlePath = '/index.bundle?platform=web&dev=true'
    const requestedPaths = []
    const server = Fastify().get('*', (request) => {
        requestedPaths.push(request.url)
        return `<script src="${bundlePath}" defer></script>`
    })
    onTestFinished(() => server.close())

    await buildPreview(await server.listen({ host: '127.0.0.1', port: 0 }))

    expect(requestedPaths).toEqual(['/', bundlePath])
})
