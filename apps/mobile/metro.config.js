const { getDefaultConfig } = require('expo/metro-config')

module.exports = {
    ...getDefaultConfig(__dirname),
    // Metro caches files with the address inlined, so a release could get that of an earlier build.
    cacheVersion: `api-url:${process.env.EXPO_PUBLIC_API_URL}`,
}
