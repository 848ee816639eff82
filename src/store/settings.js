import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { renumberStation } from './favorites';
import { DEFAULT_SETTINGS, SETTING_SCHEMAS, STATION_MINUTES_SCHEMA } from './settingsSchema';

const CHANGES_SCHEMA = v.partial(v.strictObject(SETTING_SCHEMAS));

// An invalid value throws here, because it would otherwise vanish at the next launch.
const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    changeSettings(settings, { payload: changes }) {
      Object.assign(settings, v.parse(CHANGES_SCHEMA, changes));
    },
    saveStationMinutes({ savedMinutesByStationId }, { payload: { stationId, minutes } }) {
      if (minutes === null) delete savedMinutesByStationId[stationId];
      else savedMinutesByStationId[stationId] = v.parse(STATION_MINUTES_SCHEMA, minutes);
    },
  },
  extraReducers(builder) {
    builder.addCase(renumberStation, ({ savedMinutesByStationId }, { payload }) => {
      const minutes = savedMinutesByStationId[payload.previousId];
      if (minutes === undefined) return;
      savedMinutesByStationId[payload.station.id] ??= minutes;
      delete savedMinutesByStationId[payload.previousId];
    });
  },
});

export const settingsReducer = slice.reducer;
export const { changeSettings, saveStationMinutes } = slice.actions;

export const selectSettings = (state) => state.rider.settings;
