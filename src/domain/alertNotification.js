import { getAlertTitle } from './alerts';

// Android rejects a notification over about 1 MB, and both platforms show only a few lines.
const MAX_BODY_LENGTH = 1000;

export function buildAlertNotification(alert, networkIndex) {
  return {
    alertId: alert.id,
    title: getAlertTitle(alert, networkIndex),
    body: alert.description.slice(0, MAX_BODY_LENGTH),
  };
}
