import {
  DELAY_ALERT,
  FEEDS_DOWN,
  FEEDS_SLOW,
  SINGLE_TRACKING_ALERT,
  WEEKEND_ALERT,
} from './samples';

const ACTIVE_ALERTS = [SINGLE_TRACKING_ALERT, DELAY_ALERT];

function openAlerts(page) {
  return page.press('Alerts');
}

export const ALERT_STATES = {
  'alerts-loading': { feedModes: FEEDS_SLOW, steps: openAlerts, expectedText: 'Updating…' },
  'alerts-empty': { steps: openAlerts, expectedText: 'No reported disruptions.' },
  'alerts-list': {
    feed: { alerts: ACTIVE_ALERTS },
    steps: openAlerts,
    expectedText: 'Single tracking',
  },
  'alerts-expanded': {
    feed: { alerts: ACTIVE_ALERTS },
    services: { initialAlertId: DELAY_ALERT.id },
    expectedText: 'Open in browser',
  },
  'alerts-upcoming': {
    feed: { alerts: [DELAY_ALERT, WEEKEND_ALERT] },
    steps: openAlerts,
    expectedText: 'Upcoming',
  },
  'alerts-unchecked': {
    feedModes: FEEDS_DOWN,
    steps: openAlerts,
    expectedText: 'Couldn’t check for alerts',
  },
};
