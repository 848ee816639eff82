import isDeepEqual from 'fast-deep-equal';

import { buildAlertNotification } from '../domain/alertNotification';
import { resolveAlerts } from '../domain/alerts';
import {
  EMPTY_SUBSCRIPTION,
  selectAlertsToSend,
  subscribeToLines,
} from '../domain/pushSubscription';
import { decodeAlerts } from '../gtfs/decodeAlerts';
import { createRegistrationStore } from './pushRegistration';

/** A PushRelay that runs on the phone: it reads the alerts feed and posts local notifications. */
export function createDevicePushRelay({
  alertTask,
  clock,
  feedClient,
  logger,
  notifications,
  scheduleRepository,
  storage,
}) {
  const registrationStore = createRegistrationStore({ storage, logger });
  let latestCheck = null;
  let lastOperation = Promise.resolve();

  // The poller and the background task share one JavaScript runtime, so a queue is enough to make
  // each read-modify-write of the registration atomic.
  function enqueue(operation) {
    const result = lastOperation.then(async () => operation(await registrationStore.read()));
    lastOperation = result.catch(() => {});
    return result;
  }

  async function setLines(token, previousSubscription, lineIds) {
    const subscription = subscribeToLines({
      subscription: previousSubscription,
      lineIds,
      latestCheck,
      deviceTimeMs: clock.getTimeMs(),
    });
    await registrationStore.write({ token, subscription });
    await (lineIds.length > 0 ? alertTask.schedule() : alertTask.cancel());
  }

  async function postAlert(alert) {
    try {
      const networkIndex = scheduleRepository.getNetworkIndex();
      await notifications.postAlert(buildAlertNotification(alert, networkIndex));
    } catch (error) {
      logger.warn(`Posting the notification for alert ${alert.id} failed: ${error.message}`);
    }
  }

  function sendNewAlerts(alerts, nowMs) {
    return enqueue(async (registration) => {
      latestCheck = { alerts, nowMs, deviceTimeMs: clock.getTimeMs() };
      if (registration === null) return;
      const { token, subscription: previous } = registration;
      const { alertsToSend, subscription } = selectAlertsToSend({
        subscription: previous,
        alerts,
        nowMs,
      });
      // Stored first: a kill in between loses one notification instead of repeating it.
      if (!isDeepEqual(subscription, previous)) {
        await registrationStore.write({ token, subscription });
      }
      for (const alert of alertsToSend) await postAlert(alert);
    });
  }

  return {
    register(token, lineIds) {
      return enqueue((registration) => {
        const isKnown = registration?.token === token;
        return setLines(token, isKnown ? registration.subscription : EMPTY_SUBSCRIPTION, lineIds);
      });
    },

    updateLines(token, lineIds) {
      return enqueue((registration) => {
        if (registration?.token !== token) throw new Error('updateLines: token is not registered.');
        return setLines(token, registration.subscription, lineIds);
      });
    },

    unregister(token) {
      return enqueue(async (registration) => {
        if (registration !== null && registration.token !== token) return;
        await registrationStore.remove();
        await alertTask.cancel();
      });
    },

    /** Takes the poller's resolved alerts. Never rejects: the next poll tries again. */
    handleAlerts(alerts, nowMs) {
      return sendNewAlerts(alerts, nowMs).catch((error) => {
        logger.warn(`Checking alerts for notifications failed: ${error.message}`);
      });
    },

    /** The background task's job. Rejects if the feed or the storage fails. */
    async checkFeed() {
      const isRegistered = await enqueue((registration) => registration !== null);
      if (!isRegistered) return;
      const { bytes, serverTimeMs } = await feedClient.requestFeed('alerts');
      const alerts = resolveAlerts(decodeAlerts(bytes), scheduleRepository.getNetworkIndex());
      await sendNewAlerts(alerts, serverTimeMs ?? clock.getTimeMs());
    },
  };
}
