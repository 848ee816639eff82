import { createFakeServices } from '../../../dev/createFakeServices';
import { createDevicePushRelay } from '../../services/devicePushRelay';

function createFakeAlertTask() {
  const alertTask = {
    isScheduled: false,
    async schedule() {
      alertTask.isScheduled = true;
    },
    async cancel() {
      alertTask.isScheduled = false;
    },
  };
  return alertTask;
}

/** Returns the fake services with the production relay as `pushRelay`. */
export function createRelayServices(options) {
  const services = {
    ...createFakeServices({ notificationPermission: 'granted', ...options }),
    alertTask: createFakeAlertTask(),
  };
  return { ...services, pushRelay: createDevicePushRelay(services) };
}

export function getPostedAlertIds({ notifications }) {
  return notifications.posted.map(({ alertId }) => alertId);
}
