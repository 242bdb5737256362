function isAppSource(filename) {
    return !filename.includes('node_modules') && !filename.includes('.test.')
}

module.exports = {
    presets: ['babel-preset-expo'],
    env: {
        // app.config.ts enables the React Compiler for Metro only.
        test: {
            plugins: [
                ['babel-plugin-react-compiler', { sources: isAppSource }],
            ],
        },
    },
}
