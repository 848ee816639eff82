import {
  getAlertTitle,
  getStationAlerts,
  partitionAlerts,
  resolveAlerts,
} from '../../src/domain/alerts';
import { getStationArrivals } from '../../src/domain/arrivals';
import { getDataTimeMs } from '../../src/domain/freshness';
import { getLeaveAdvice } from '../../src/domain/leaveTime';
import { indexTripFeed } from '../../src/domain/tripIndex';

function formatIsoTime(timeMs) {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

function describeAlert(alert, networkIndex) {
  const { id, header, description, url, lineIds, stationIds, startMs, endMs, effect } = alert;
  return {
    id,
    title: getAlertTitle(alert, networkIndex),
    header,
    description,
    url,
    lineIds,
    stationIds,
    start: formatIsoTime(startMs),
    end: formatIsoTime(endMs),
    effect,
  };
}

function describePrediction(prediction) {
  const { lineId, destination, arrivalMs, cars, label, tripKey, platformStopId } = prediction;
  const arrivalTime = formatIsoTime(arrivalMs);
  return { lineId, destination, arrivalTime, cars, label, tripKey, platformStopId };
}

function describeAdvice(advice) {
  if (!advice) return null;
  const { leaveMs, arrivalMs, ...details } = advice;
  return { leaveTime: formatIsoTime(leaveMs), arrivalTime: formatIsoTime(arrivalMs), ...details };
}

function describeArrivals({ station, tripFeed, secondsToPlatform, nowMs }) {
  const { status, directions = [] } = getStationArrivals({ station, tripFeed, nowMs });
  const adviceByDirectionId =
    secondsToPlatform === null
      ? null
      : getLeaveAdvice({ station, tripFeed, secondsToPlatform, nowMs });
  return {
    status,
    directions: directions.map(({ id, label, predictions }) => ({
      label,
      predictions: predictions.map(describePrediction),
      ...(adviceByDirectionId && { leaveAdvice: describeAdvice(adviceByDirectionId[id]) }),
    })),
  };
}

function describeEntrance({ id, name, signLetter, wheelchair }) {
  return { id, name, signLetter, wheelchair };
}

/** Describes what the app shows when it receives the given feeds at `nowMs`. */
export function buildReport({
  decodedTrips,
  decodedAlerts,
  networkIndex,
  stations,
  secondsToPlatform,
  nowMs,
}) {
  const tripFeed = {
    tripIndex: indexTripFeed(decodedTrips, networkIndex),
    dataTimeMs: getDataTimeMs({ fetchedAtMs: nowMs, timestampMs: decodedTrips.timestampMs }),
    connection: 'online',
  };
  const { active } = partitionAlerts(resolveAlerts(decodedAlerts, networkIndex), nowMs);
  return {
    time: formatIsoTime(nowMs),
    feedTime: formatIsoTime(decodedTrips.timestampMs),
    alerts: active.map((alert) => describeAlert(alert, networkIndex)),
    stations: stations.map((station) => ({
      id: station.id,
      name: station.name,
      lineIds: station.lineIds,
      alertIds: getStationAlerts(active, station).map((alert) => alert.id),
      entrances: networkIndex.entrancesByStationId.get(station.id).map(describeEntrance),
      ...describeArrivals({ station, tripFeed, secondsToPlatform, nowMs }),
    })),
  };
}
