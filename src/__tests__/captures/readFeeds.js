import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import Papa from 'papaparse';

function resolveFeedPath(...segments) {
  return path.join(process.env.FEEDS_DIRECTORY, ...segments);
}

/** Reads a file under FEEDS_DIRECTORY, and decompresses it if its name ends in `.gz`. */
export function readFeedFile(...segments) {
  const filePath = resolveFeedPath(...segments);
  const bytes = fs.readFileSync(filePath);
  return new Uint8Array(filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes);
}

export function listFeedFiles(...segments) {
  return fs.readdirSync(resolveFeedPath(...segments)).sort();
}

function parseCaptureTime(name) {
  const [, year, month, day, hour, minute, second] = name.match(
    /(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z/,
  );
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

/** Returns `[{ timeMs, tripsBytes, alertsBytes }]`, one capture a minute, oldest first. */
export function readRecording() {
  return listFeedFiles('recording', 'tripupdates').map((fileName) => ({
    timeMs: parseCaptureTime(fileName),
    tripsBytes: readFeedFile('recording', 'tripupdates', fileName),
    alertsBytes: readFeedFile('recording', 'alerts', fileName.replace('tripupdates', 'alerts')),
  }));
}

/** Returns `[{ name, timeMs, tripsBytes, alertsBytes }]`, oldest first. */
export function readScenarios() {
  return listFeedFiles('scenarios').map((name) => ({
    name,
    timeMs: parseCaptureTime(name),
    tripsBytes: readFeedFile('scenarios', name, 'rail-gtfsrt-tripupdates.pb'),
    alertsBytes: readFeedFile('scenarios', name, 'rail-gtfsrt-alerts.pb'),
  }));
}

/** Returns the rows of a station signs CSV file as objects of strings. */
export function readSignRows(...segments) {
  const text = new TextDecoder().decode(readFeedFile(...segments));
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
