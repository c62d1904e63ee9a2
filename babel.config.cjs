module.exports = {
    presets: ['babel-preset-expo'],
    // Jest has no import(), which the screens that load on demand use.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
