import network from '../src/data/network.generated.json';
import { buildAlertNotification } from '../src/domain/alertNotification';
import { indexNetwork } from '../src/domain/networkIndex';
import {
  EMPTY_SUBSCRIPTION,
  selectAlertsToSend,
  subscribeToLines,
} from '../src/domain/pushSubscription';
import { PushRelayRefusalError } from '../src/services/PushRelayRefusalError';

const SLOW_DELAY_MS = 15000;
const ALERT_DEFAULTS = {
  header: 'Delays',
  description: '',
  url: null,
  effect: 'DELAY',
  periods: [{ startMs: null, endMs: null, stationIds: [] }],
};

/**
 * A relay with its subscriptions in memory, in `registrations` by token. `mode` is 'ok', 'slow'
 * (a call takes effect after 15 s), 'unreachable' or 'refuse'.
 */
export function createFakePushRelay({
  clock,
  notifications,
  mode = 'ok',
  registrations = new Map(),
}) {
  const networkIndex = indexNetwork(network);
  const emittedAlertsById = new Map();
  const calls = [];
  let feedAlerts = [];
  let latestCheck = null;
  let currentMode = mode;

  async function receiveCall(call) {
    calls.push(call);
    if (currentMode === 'refuse') throw new PushRelayRefusalError('The fake relay refuses.');
    if (currentMode === 'unreachable') throw new Error('The fake relay is unreachable.');
    if (currentMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  function setLines(token, lineIds) {
    const subscription = registrations.get(token) ?? EMPTY_SUBSCRIPTION;
    const deviceTimeMs = clock.getTimeMs();
    registrations.set(
      token,
      subscribeToLines({ subscription, lineIds, latestCheck, deviceTimeMs }),
    );
  }

  async function checkAlerts(nowMs) {
    const alerts = [...feedAlerts, ...emittedAlertsById.values()];
    latestCheck = { alerts, nowMs, deviceTimeMs: clock.getTimeMs() };
    for (const [token, subscription] of registrations) {
      const result = selectAlertsToSend({ subscription, alerts, nowMs });
      registrations.set(token, result.subscription);
      for (const alert of result.alertsToSend) {
        await notifications.postAlert(buildAlertNotification(alert, networkIndex));
      }
    }
  }

  return {
    async register(token, lineIds) {
      await receiveCall({ method: 'register', token, lineIds });
      setLines(token, lineIds);
    },
    async updateLines(token, lineIds) {
      await receiveCall({ method: 'updateLines', token, lineIds });
      if (!registrations.has(token)) throw new Error('updateLines: token is not registered.');
      setLines(token, lineIds);
    },
    async unregister(token) {
      await receiveCall({ method: 'unregister', token });
      registrations.delete(token);
    },
    handleAlerts(alerts, nowMs) {
      feedAlerts = alerts;
      return checkAlerts(nowMs);
    },

    calls,
    registrations,
    /** Simulates the agency publishing `alert` now. Only `id` and `lineIds` are required. */
    async emitAlert(alert) {
      // The first check sets the baseline of any line that has none, so that `alert` is new.
      await checkAlerts(clock.getTimeMs());
      emittedAlertsById.set(alert.id, { ...ALERT_DEFAULTS, ids: [alert.id], ...alert });
      await checkAlerts(clock.getTimeMs());
    },
    setMode(nextMode) {
      currentMode = nextMode;
    },
  };
}
