import { convertPosixTimeToMs, decodeFeedMessage } from './decodeFeedMessage';
import { Effect } from './realtimeReader.generated';

const EFFECT_NAMES = {
  [Effect.SIGNIFICANT_DELAYS]: 'DELAY',
  [Effect.NO_SERVICE]: 'NO_SERVICE',
  [Effect.DETOUR]: 'DETOUR',
};
const SUBWAY_ROUTE_TYPE = 1;
const ENGLISH_TAG_PATTERN = /^en([-_]|$)/i;
const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;

function selectTranslation(translatedString) {
  const translations = translatedString?.translation.filter(({ text }) => text.trim()) ?? [];
  const translation =
    translations.find(({ language }) => ENGLISH_TAG_PATTERN.test(language)) ??
    translations.find(({ language }) => !language) ??
    translations[0];
  return translation?.text.trim() ?? '';
}

function decodePeriods({ impact_period, active_period, communication_period }) {
  const ranges = [impact_period, active_period, communication_period].find(({ length }) => length);
  return (ranges ?? []).map(({ start, end }) => ({
    startMs: convertPosixTimeToMs(start),
    endMs: convertPosixTimeToMs(end),
  }));
}

function isSystemWideSelector({ agency_id, route_id, route_type, trip, stop_id }) {
  if (route_id || trip || stop_id) return false;
  return route_type ? route_type === SUBWAY_ROUTE_TYPE : agency_id !== '';
}

function decodeAlert({ id, alert }) {
  const selectors = alert.informed_entity;
  const url = selectTranslation(alert.url);
  return {
    id,
    header: selectTranslation(alert.header_text),
    description: selectTranslation(alert.description_text),
    url: WEB_URL_PATTERN.test(url) ? url : null,
    effect: EFFECT_NAMES[alert.effect] ?? 'OTHER',
    periods: decodePeriods(alert),
    isSystemWide: selectors.some(isSystemWideSelector),
    routeIds: selectors.map(({ route_id, trip }) => route_id || trip?.route_id).filter(Boolean),
    stopIds: selectors.map(({ stop_id }) => stop_id).filter(Boolean),
  };
}

/** Decodes the alerts feed, or throws an Error that names the cause. */
export function decodeAlerts(bytes) {
  const { timestampMs, entities } = decodeFeedMessage(bytes);
  return { timestampMs, alerts: entities.filter((entity) => entity.alert).map(decodeAlert) };
}
