import { buildTagUrl } from '@tapcrib/domain'
import type { FastifyInstance } from 'fastify'
import { NotFoundError } from '../../http/errors'

/** Android and iOS fetch these files to verify that the app may open this host's tag links. */
export function registerAppLinkRoutes(app: FastifyInstance): void {
    const { appId, androidCertificateFingerprints, appleTeamId } =
        app.dependencies.config
    const options = { config: { access: 'public' } } as const

    app.get('/.well-known/assetlinks.json', options, () => {
        if (androidCertificateFingerprints.length === 0) {
            throw new NotFoundError('ANDROID_CERTIFICATE_FINGERPRINTS setting')
        }
        return [
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: appId,
                    sha256_cert_fingerprints: androidCertificateFingerprints,
                },
            },
        ]
    })

    app.get('/.well-known/apple-app-site-association', options, () => {
        if (!appleTeamId) {
            throw new NotFoundError('APPLE_TEAM_ID setting')
        }
        return {
            applinks: {
                details: [
                    {
                        appIDs: [`${appleTeamId}.${appId}`],
                        components: [{ '/': buildTagUrl('', '*') }],
                    },
                ],
            },
        }
    })
}
