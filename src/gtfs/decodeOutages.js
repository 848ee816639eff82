import * as v from 'valibot';

import { parseAgencyLocalTime } from '../domain/agencyTime';
import { assertPayloadSize } from './assertPayloadSize';

const OptionalText = v.fallback(v.pipe(v.string(), v.trim()), '');

// One incident without a station or a unit type fails the payload: dropping it instead could
// report a station with an elevator outage as having none.
const OutageFeed = v.object({
  ElevatorIncidents: v.array(
    v.object({
      StationCode: v.string(),
      UnitType: v.pipe(v.string(), v.toUpperCase()),
      UnitName: OptionalText,
      StationName: OptionalText,
      LocationDescription: OptionalText,
      SymptomDescription: OptionalText,
      EstimatedReturnToService: OptionalText,
    }),
  ),
});

// StationName is the station, then the entrance: "Metro Center, G and 13th St Entrance".
function parseLocation(stationName) {
  return stationName.split(',').slice(1).join(',').trim();
}

function decodeOutage(incident, index) {
  const returnMs = parseAgencyLocalTime(incident.EstimatedReturnToService);
  return {
    id: `${incident.UnitName}:${index}`,
    stationCode: incident.StationCode,
    unitType: incident.UnitType,
    location: parseLocation(incident.StationName),
    description: incident.LocationDescription,
    reason: incident.SymptomDescription,
    returnMs: Number.isNaN(returnMs) ? null : returnMs,
  };
}

/** Decodes the elevator and escalator outage feed, or throws an Error that names the cause. */
export function decodeOutages(bytes) {
  assertPayloadSize(bytes);
  try {
    const json = JSON.parse(new TextDecoder().decode(bytes));
    return v.parse(OutageFeed, json, { abortEarly: true }).ElevatorIncidents.map(decodeOutage);
  } catch (error) {
    throw new Error(`The payload is not an outage list (${error.message}).`, { cause: error });
  }
}
