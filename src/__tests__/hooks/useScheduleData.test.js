import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { useGeometry, useTimetable } from '../../hooks/useScheduleData';
import { ServicesContext } from '../../hooks/useServices';
import { refreshScheduleIfDue } from '../../store/scheduleRefresh';
import {
  buildLaterArchive,
  createScheduleFeed,
  getDateAfterBundled,
} from '../support/scheduleFixtures';
import { installFakeTimers, launchStore } from '../support/storeHarness';

installFakeTimers();

test('a mounted screen receives the timetable and geometry of a refreshed schedule', async () => {
  jest.setSystemTime(Date.parse(getDateAfterBundled(8)));
  const app = await launchStore({ transitFeed: createScheduleFeed(buildLaterArchive(7)) });
  const wrapper = ({ children }) => (
    <ServicesContext value={app.services}>
      <Provider store={app.store}>{children}</Provider>
    </ServicesContext>
  );
  const { result } = renderHook(() => ({ timetable: useTimetable(), geometry: useGeometry() }), {
    wrapper,
  });
  const bundledGeometry = result.current.geometry;

  await act(() => app.dispatch(refreshScheduleIfDue()));

  expect(result.current.timetable.startDate).toBe(getDateAfterBundled(7));
  expect(result.current.geometry).not.toBe(bundledGeometry);
});
