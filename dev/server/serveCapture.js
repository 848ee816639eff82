const fs = require('node:fs');
const path = require('node:path');

const CAPTURE_PATH = '/capture.json';

function readBase64(directory, fileName) {
  return fs.readFileSync(path.resolve(directory, fileName), 'base64');
}

function readCapture(directory) {
  return {
    name: path.basename(directory),
    tripsBase64: readBase64(directory, 'rail-gtfsrt-tripupdates.pb'),
    alertsBase64: readBase64(directory, 'rail-gtfsrt-alerts.pb'),
  };
}

// Read at startup, so that a wrong FEED_CAPTURE_DIRECTORY stops the dev server with the path.
const captureDirectory = process.env.FEED_CAPTURE_DIRECTORY;
const capture = captureDirectory ? readCapture(captureDirectory) : null;

/** Dev server middleware that responds with the configured capture, or with `null`. */
function serveCapture(request, response, next) {
  if (request.url !== CAPTURE_PATH) return next();
  response.setHeader('Content-Type', 'application/json');
  response.setHeader('Cache-Control', 'no-store');
  response.end(JSON.stringify(capture));
}

module.exports = { serveCapture };
