import { createCaptureSource } from '../../../dev/feedSources';
import { createRelayServices } from '../support/createRelayServices';
import { readRecording } from './readFeeds';

const TOKEN = 'token-1';

/** Returns the notifications from every `stride`th capture, with all lines subscribed. */
async function replayRecording({ stride, shouldRestart }) {
  const captures = readRecording().filter((capture, index) => index % stride === 0);
  let nowMs = captures[0].timeMs;
  const clock = { getTimeMs: () => nowMs };
  let services = createRelayServices({ clock });
  const lineIds = services.scheduleRepository.getNetworkIndex().lines.map((line) => line.id);
  await services.pushRelay.register(TOKEN, lineIds);

  const notifications = [];
  for (const capture of captures) {
    nowMs = capture.timeMs;
    if (shouldRestart) services = createRelayServices({ clock, storage: services.storage });
    services.transitFeed.setSource(createCaptureSource(capture));
    await services.pushRelay.checkFeed();
    notifications.push(...services.notifications.posted.splice(0));
  }
  return notifications;
}

test.each([
  ['every minute', { stride: 1, shouldRestart: false }],
  ['every minute, each in a new process', { stride: 1, shouldRestart: true }],
  ['every 15 minutes, each in a new process', { stride: 15, shouldRestart: true }],
])(
  'notifies of the two incidents that start in the recording, checked %s',
  async (name, options) => {
    const notifications = await replayRecording(options);

    expect(notifications.map(({ title }) => title)).toEqual([
      'Delays on Orange and Silver',
      'Delays on Orange and Silver',
    ]);
    expect(notifications[0].alertId).not.toBe(notifications[1].alertId);
  },
);
