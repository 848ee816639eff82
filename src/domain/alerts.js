import { HOUR_MS } from '../config/limits';
import { groupBy, listUnique } from './collections';
import { classifyFeed, isWithinAge } from './freshness';
import { getLines } from './networkIndex';

// Long enough for a ride without signal. Most alerts have no end, so an older copy could show a
// disruption that is long over.
const MAX_CACHED_ALERT_AGE_MS = HOUR_MS;

const OPEN_PERIOD = { startMs: null, endMs: null };
const DEFAULT_HEADERS = {
  DELAY: 'Delays',
  NO_SERVICE: 'No service',
  DETOUR: 'Detour',
  OTHER: 'Service change',
};
const LIST_STATUSES = {
  loading: 'loading',
  live: 'ready',
  offline: 'unchecked',
  unavailable: 'unchecked',
};
const MAX_GENERIC_HEADER_LENGTH = 30;

function resolveAlert(alert, networkIndex) {
  const lines = alert.isSystemWide ? networkIndex.lines : getLines(networkIndex, alert.routeIds);
  const stations = alert.stopIds.map((stopId) => networkIndex.stationsByStopId.get(stopId));
  const stationIds = listUnique(stations.filter(Boolean).map((station) => station.id));
  const periods = alert.periods.length > 0 ? alert.periods : [OPEN_PERIOD];
  const header = alert.header || DEFAULT_HEADERS[alert.effect];
  return {
    id: alert.id,
    ids: [alert.id],
    header,
    description: alert.description,
    url: alert.url,
    lineIds: lines.map((line) => line.id),
    effect: alert.effect,
    // Merged alerts can name different stations at different times.
    periods: periods.map((period) => ({ ...period, stationIds })),
  };
}

function mergeAlerts(alerts) {
  return {
    ...alerts[0],
    ids: alerts.map((alert) => alert.id),
    url: alerts.find((alert) => alert.url)?.url ?? null,
    periods: alerts.flatMap((alert) => alert.periods),
  };
}

/** Resolves the result of `decodeAlerts`, and merges alerts with the same text and lines. */
export function resolveAlerts({ alerts }, networkIndex) {
  const alertsById = new Map(alerts.map((alert) => [alert.id, alert]));
  const alertsByContent = groupBy(
    [...alertsById.values()].map((alert) => resolveAlert(alert, networkIndex)),
    (alert) => JSON.stringify([alert.header, alert.description, alert.lineIds]),
  );
  return [...alertsByContent.values()].map(mergeAlerts);
}

function compareByStart(left, right) {
  return (left.startMs ?? 0) - (right.startMs ?? 0);
}

/**
 * Returns `{ active, upcoming }`, each alert with the `startMs`, `endMs` and `stationIds` of its current or next
 * period. Active alerts are newest first, upcoming ones soonest first, and ended ones are omitted.
 */
export function partitionAlerts(alerts, nowMs) {
  const active = [];
  const upcoming = [];
  for (const alert of alerts) {
    const periods = alert.periods
      .filter(({ endMs }) => endMs === null || endMs > nowMs)
      .sort(compareByStart);
    if (periods.length === 0) continue;
    const { startMs, endMs } = periods[0];
    const listedAtMs = Math.max(startMs ?? 0, nowMs);
    const stationIds = listUnique(
      periods
        .filter((period) => (period.startMs ?? 0) <= listedAtMs)
        .flatMap((period) => period.stationIds),
    );
    (listedAtMs === nowMs ? active : upcoming).push({ ...alert, startMs, endMs, stationIds });
  }
  active.sort((left, right) => compareByStart(right, left));
  upcoming.sort(compareByStart);
  return { active, upcoming };
}

/**
 * Returns `{ status: 'loading' | 'ready' | 'unchecked', active, upcoming }`. Empty lists mean that
 * there are no disruptions only when the status is 'ready'.
 */
export function getAlertList({ alertFeed, nowMs }) {
  const isListed =
    alertFeed.connection === 'online' ||
    isWithinAge(alertFeed.dataTimeMs, MAX_CACHED_ALERT_AGE_MS, nowMs);
  const alerts = isListed && alertFeed.alerts ? alertFeed.alerts : [];
  const status = LIST_STATUSES[classifyFeed(alertFeed, nowMs)];
  return { status, ...partitionAlerts(alerts, nowMs) };
}

export function getStationAlerts(activeAlerts, station) {
  return activeAlerts.filter(
    ({ stationIds, lineIds }) =>
      stationIds.includes(station.id) || lineIds.some((lineId) => station.lineIds.includes(lineId)),
  );
}

function formatList(names) {
  if (names.length === 1) return names[0];
  return `${names.slice(0, -1).join(', ')} and ${names[names.length - 1]}`;
}

/** Adds the lines or stations to a generic header: "Delays" becomes "Delays on Red". */
export function getAlertTitle({ header, lineIds, stationIds }, networkIndex) {
  const lineNames = getLines(networkIndex, lineIds).map((line) => line.name);
  const stationNames = stationIds.flatMap((id) => networkIndex.stationsById.get(id)?.name ?? []);
  const isSpecific =
    header.length > MAX_GENERIC_HEADER_LENGTH ||
    header.endsWith('.') ||
    [...lineNames, ...stationNames].some((name) => ` ${header} `.includes(` ${name} `));

  if (isSpecific) return header;
  if (lineNames.length === networkIndex.lines.length) return `${header} on all lines`;
  if (lineNames.length > 0) return `${header} on ${formatList(lineNames)}`;
  if (stationNames.length > 0) return `${header} at ${formatList(stationNames)}`;
  return header;
}
