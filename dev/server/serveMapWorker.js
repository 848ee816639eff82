const fs = require('node:fs');

const WORKER_URL_PATH = '/maplibre-gl-worker.mjs';

/** Dev server middleware for maplibre-gl's worker, which the browser loads outside the bundle. */
function serveMapWorker(request, response, next) {
  if (request.url !== WORKER_URL_PATH) return next();
  response.setHeader('Content-Type', 'text/javascript');
  fs.createReadStream(require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')).pipe(response);
}

module.exports = { serveMapWorker };
