const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { serveCapture } = require('./server/serveCapture');
const { serveMapWorker } = require('./server/serveMapWorker');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('mbtiles', 'pbf', 'wasm');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  serveCapture(request, response, () =>
    serveMapWorker(request, response, () => metroMiddleware(request, response, next)),
  );

module.exports = config;
