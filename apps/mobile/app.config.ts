import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
    name: 'Tapcrib',
    slug: 'tapcrib',
    scheme: 'tapcrib',
    platforms: ['android', 'ios'],
    experiments: { reactCompiler: true, typedRoutes: false },
}

export default config
