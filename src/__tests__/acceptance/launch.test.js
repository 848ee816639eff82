import { MINUTE_MS } from '../../config/limits';
import { killApp, press, queryHeading, renderApp, skipTime } from '../support/renderApp';

async function relaunchAfterViewing(elapsedMs) {
  const { services } = await renderApp();
  await press(/^Metro Center/);
  await killApp(services);
  skipTime(elapsedMs);
  await renderApp({ storage: services.storage });
}

test('check 3: a relaunch 5 minutes after viewing a station opens that station', async () => {
  await relaunchAfterViewing(5 * MINUTE_MS);

  expect(queryHeading('Metro Center')).toBeVisible();
  expect(queryHeading('Nearby')).toBeNull();
});

test('check 4: a relaunch 11 minutes after viewing a station opens Nearby', async () => {
  await relaunchAfterViewing(11 * MINUTE_MS);

  expect(queryHeading('Nearby')).toBeVisible();
  expect(queryHeading('Metro Center')).toBeNull();
});
