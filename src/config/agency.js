export const METRORAIL_TIME_ZONE = 'America/New_York';

export const AGENCY_BASE_URL = 'https://api.wmata.com';

export const FEED_PATHS = {
  schedule: '/gtfs/rail-gtfs-static.zip',
  trips: '/gtfs/rail-gtfsrt-tripupdates.pb',
  alerts: '/gtfs/rail-gtfsrt-alerts.pb',
  outages: '/Incidents.svc/json/ElevatorIncidents',
};
