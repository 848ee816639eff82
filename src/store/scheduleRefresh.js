import { getApplicableCheck, isScheduleRefreshDue } from '../domain/scheduleAge';
import { relinkFavorites } from './favorites';
import { selectClockOffsetMs, selectIsConnected } from './feeds';
import { selectIsForeground } from './lifecycle';
import { readRefreshRecord, writeRefreshRecord } from './persistence/refreshRecord';
import {
  selectIsScheduleRefreshing,
  selectNetworkIndex,
  setNetworkIndex,
  setScheduleRefreshing,
} from './schedule';
import { createYieldControl } from './yieldControl';

function installSchedule(zipBytes) {
  return async (dispatch, getState, { scheduleRepository, clock }) => {
    // Required here, so that a launch does not evaluate the importer.
    const { assertScheduleCoversNetwork, importSchedule } = require('../gtfs/importSchedule');
    const yieldControl = createYieldControl(clock);
    const currentNetwork = selectNetworkIndex(getState());
    const schedule = await importSchedule(zipBytes, { currentNetwork, yieldControl });
    assertScheduleCoversNetwork(schedule, currentNetwork);
    await yieldControl();
    scheduleRepository.replaceSchedule(schedule);
    dispatch(setNetworkIndex(scheduleRepository.getNetworkIndex()));
    dispatch(relinkFavorites());
  };
}

function runRefreshIfDue() {
  return async (dispatch, getState, { feedClient, storage, clock }) => {
    const getFeedDate = () => selectNetworkIndex(getState()).feedDate;
    const record = await readRefreshRecord(storage);
    const nowMs = clock.getTimeMs() + selectClockOffsetMs(getState());
    if (!isScheduleRefreshDue({ record, feedDate: getFeedDate(), nowMs })) return;

    // Counted as a failure in advance, so that a kill halfway also backs off.
    const attemptCount = record.attemptCount + 1;
    await writeRefreshRecord(storage, { ...record, attemptCount, attemptedAtMs: nowMs });

    const knownValidators = getApplicableCheck(record, getFeedDate())?.validators ?? null;
    const download = await feedClient.requestSchedule(knownValidators);
    if (download) await dispatch(installSchedule(download.bytes));

    const validators = download?.validators ?? knownValidators;
    const lastCheck = { checkedAtMs: nowMs, feedDate: getFeedDate(), validators };
    await writeRefreshRecord(storage, { lastCheck });
  };
}

/** Runs the weekly refresh when it is due. Any failure keeps the current schedule. Never rejects. */
export function refreshScheduleIfDue() {
  return async (dispatch, getState, { logger }) => {
    const state = getState();
    if (selectIsScheduleRefreshing(state)) return;
    if (!selectIsForeground(state) || !selectIsConnected(state)) return;

    dispatch(setScheduleRefreshing(true));
    try {
      await dispatch(runRefreshIfDue());
    } catch (error) {
      logger.warn(`The schedule refresh failed: ${error.message}`);
    } finally {
      dispatch(setScheduleRefreshing(false));
    }
  };
}
