module.exports = {
  entry: [
    'dev/{index,app.config,metro.config}.js',
    '{jest.captures,metro}.config.js',
    'plugins/*.js',
    'scripts/benchmark/*Suite.js',
    'src/__tests__/**/*.{test,captures}.js',
    'src/__tests__/support/{resolver,setupNativeModules}.js',
  ],
  ignore: ['**/*.generated.js'],
};
