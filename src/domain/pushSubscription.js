import { DAY_MS, HOUR_MS, MINUTE_MS } from '../config/limits';
import { partitionAlerts } from './alerts';

// Longer than the longest polling interval, so an open app that is online always has a baseline.
const MAX_BASELINE_AGE_MS = 2 * MINUTE_MS;
const ID_RETENTION_MS = 30 * DAY_MS;
// The agency reuses its wording, so the same text on a later day is a new incident.
const TEXT_RETENTION_MS = HOUR_MS;
// Expiry times are rounded up, so that most checks leave the subscription unchanged.
const EXPIRY_STEP_MS = 10 * MINUTE_MS;
const MAX_KEY_LENGTH = 400;
const MAX_KEY_COUNT = 1000;

/**
 * `baselineTimesMs` holds, by line id, the subscription time of each line for which no check has
 * yet shown what was already active. `expiryTimesMs` holds the keys of the alerts that were sent
 * or were not new.
 */
export const EMPTY_SUBSCRIPTION = { lineIds: [], baselineTimesMs: {}, expiryTimesMs: {} };

function getAlertKeys(alert) {
  const text = `text:${alert.lineIds.join(',')}:${alert.header}:${alert.description}`;
  return [
    ...alert.ids.map((id) => ({ key: `id:${id}`, retentionMs: ID_RETENTION_MS })),
    { key: text, retentionMs: TEXT_RETENTION_MS },
  ].map(({ key, retentionMs }) => ({ key: key.slice(0, MAX_KEY_LENGTH), retentionMs }));
}

function pruneKeys(expiryTimesMs, nowMs) {
  const entries = Object.entries(expiryTimesMs).filter(([, expiryMs]) => expiryMs > nowMs);
  entries.sort(([, firstMs], [, secondMs]) => secondMs - firstMs);
  return Object.fromEntries(entries.slice(0, MAX_KEY_COUNT));
}

function isNewOnLine(alert, baselineTimeMs) {
  if (baselineTimeMs === undefined) return true;
  return alert.startMs !== null && alert.startMs > baselineTimeMs;
}

/**
 * Returns the alerts of one check of the feed that are due a notification, and the subscription
 * to store before they are posted.
 */
export function selectAlertsToSend({ subscription, alerts, nowMs }) {
  const { lineIds, baselineTimesMs } = subscription;
  const expiryTimesMs = pruneKeys(subscription.expiryTimesMs, nowMs);
  const { active, upcoming } = partitionAlerts(alerts, nowMs);
  const alertsToSend = [];

  function isHandled(alert) {
    return getAlertKeys(alert).some(({ key }) => key in expiryTimesMs);
  }

  function markHandled(alert) {
    for (const { key, retentionMs } of getAlertKeys(alert)) {
      expiryTimesMs[key] = Math.ceil((nowMs + retentionMs) / EXPIRY_STEP_MS) * EXPIRY_STEP_MS;
    }
  }

  for (const alert of active) {
    const subscribedLineIds = alert.lineIds.filter((lineId) => lineIds.includes(lineId));
    if (subscribedLineIds.length === 0) continue;
    const isNew = subscribedLineIds.some((lineId) => isNewOnLine(alert, baselineTimesMs[lineId]));
    if (isNew && !isHandled(alert)) alertsToSend.push(alert);
    markHandled(alert);
  }
  // A recurring alert stays known between its periods.
  upcoming.filter(isHandled).forEach(markHandled);

  return { alertsToSend, subscription: { lineIds, baselineTimesMs: {}, expiryTimesMs } };
}

/**
 * Returns `subscription` for `lineIds`. An alert that is already active on an added line is not
 * new. A recent `latestCheck` (`{ alerts, nowMs, deviceTimeMs }` or null) identifies those alerts;
 * without one, the next check goes by their start times.
 */
export function subscribeToLines({ subscription, lineIds, latestCheck, deviceTimeMs }) {
  const baselineTimesMs = {};
  for (const lineId of lineIds) {
    const isAdded = !subscription.lineIds.includes(lineId);
    const baselineTimeMs = isAdded ? deviceTimeMs : subscription.baselineTimesMs[lineId];
    if (baselineTimeMs !== undefined) baselineTimesMs[lineId] = baselineTimeMs;
  }
  const updated = { ...subscription, lineIds, baselineTimesMs };

  if (latestCheck === null || deviceTimeMs - latestCheck.deviceTimeMs > MAX_BASELINE_AGE_MS) {
    return updated;
  }
  const { alerts, nowMs } = latestCheck;
  return selectAlertsToSend({ subscription: updated, alerts, nowMs }).subscription;
}
