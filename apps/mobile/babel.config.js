module.exports = {
    presets: ['babel-preset-expo'],
    // app.config.ts enables the React Compiler for Metro only.
    env: { test: { plugins: ['babel-plugin-react-compiler'] } },
}
