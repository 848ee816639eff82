import { setSwitch } from '../support/gestures';
import { press, renderApp, runAction } from '../support/renderApp';

const RED_ALERT = { id: 'red-1', lineIds: ['RED'], description: 'Signal problem at Takoma.' };

async function subscribeToRedLine() {
  const { services } = await renderApp();
  await press('Settings');
  await setSwitch('Push alerts', true);
  await press('Red line', 'checkbox');
  return services;
}

test('check 10: a new alert on the subscribed line sends one notification', async () => {
  const { notifications, pushRelay } = await subscribeToRedLine();

  await runAction(() => pushRelay.emitAlert(RED_ALERT));

  expect(notifications.posted).toEqual([
    { alertId: 'red-1', title: 'Delays on Red', body: 'Signal problem at Takoma.' },
  ]);
});

test('check 10: a repeat of the same alert id sends no second notification', async () => {
  const { notifications, pushRelay } = await subscribeToRedLine();

  await runAction(() => pushRelay.emitAlert(RED_ALERT));
  await runAction(() => pushRelay.emitAlert(RED_ALERT));

  expect(notifications.posted).toHaveLength(1);
});
