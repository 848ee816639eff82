const fs = require('node:fs');
const path = require('node:path');

const CAPTURE_PATH = '/capture.json';

function readBase64(captureDirectory, fileName) {
  return fs.readFileSync(path.resolve(captureDirectory, fileName), 'base64');
}

function readCapture(captureDirectory) {
  return {
    name: path.basename(captureDirectory),
    tripsBase64: readBase64(captureDirectory, 'rail-gtfsrt-tripupdates.pb'),
    alertsBase64: readBase64(captureDirectory, 'rail-gtfsrt-alerts.pb'),
  };
}

// Read at startup, so that a wrong FEED_CAPTURE_DIRECTORY stops the dev server with the path.
const { FEED_CAPTURE_DIRECTORY } = process.env;
const capture = FEED_CAPTURE_DIRECTORY ? readCapture(FEED_CAPTURE_DIRECTORY) : null;

/** Dev server middleware that responds with the configured capture, or with `null`. */
function serveCapture(request, response, next) {
  if (request.url !== CAPTURE_PATH) return next();
  response.setHeader('Content-Type', 'application/json');
  response.setHeader('Cache-Control', 'no-store');
  response.end(JSON.stringify(capture));
}

module.exports = { serveCapture };
