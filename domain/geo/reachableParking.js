// There is no road network on the phone, so drive times are estimated from the straight line.
import { sortBy, uniqBy } from 'es-toolkit';
import { getBearing } from './geometry.js';

const PARKING_CATEGORIES = ['truck_stop', 'truck_parking'];
const ROAD_KM_PER_STRAIGHT_KM = 1.3;
export const AVERAGE_SPEEDS_KMH = { UK_EU: 65, US: 80 };
const HEADING_BEARINGS = { north: 0, east: 90, south: 180, west: 270 };
const MAX_HEADING_DEVIATION = 60;
const REPORT_RADIUS_KM = 0.4;

const getStraightKmPerMinute = (region) =>
  AVERAGE_SPEEDS_KMH[region] / ROAD_KM_PER_STRAIGHT_KM / 60;

/** Returns the straight-line distance that can be driven in `driveMinutes`. */
export const getReachKm = (driveMinutes, region) =>
  Math.max(0, Math.floor(driveMinutes)) * getStraightKmPerMinute(region);

// A site in two categories has a row in each, at the same position.
const getSiteKey = ({ lat, lng }) => `${lat} ${lng}`;

function isInHeading(position, point, heading) {
  const difference = Math.abs(getBearing(position, point) - HEADING_BEARINGS[heading]);
  return Math.min(difference, 360 - difference) <= MAX_HEADING_DEVIATION;
}

/** A report belongs to its nearest site only, and not also to the one across the road. */
function getLatestReportsBySite(placeFile, reports) {
  const parkingReports = reports.filter(({ kind }) => kind === 'parking');
  const query = { categories: PARKING_CATEGORIES, limit: 1, radiusKm: REPORT_RADIUS_KM };
  return new Map(
    sortBy(parkingReports, ['at']).flatMap((report) =>
      placeFile
        .findPoints({ ...query, position: report })
        .map((site) => [getSiteKey(site), report]),
    ),
  );
}

/**
 * Returns up to `limit` places to park within `driveMinutesLeft`, each with `driveMinutes` and
 * its latest parking `report`, if any. `heading` is north, east, south, west or undefined.
 */
export function findReachableParking(
  placeFile,
  { position, driveMinutesLeft, region, heading, isFurthestFirst, reports = [], limit },
) {
  const kmPerMinute = getStraightKmPerMinute(region);
  const radiusKm = getReachKm(driveMinutesLeft, region);
  const points = placeFile
    .findPoints({ categories: PARKING_CATEGORIES, position, radiusKm })
    .filter((point) => !heading || isInHeading(position, point, heading));
  const sites = uniqBy(points, getSiteKey);
  if (isFurthestFirst) sites.reverse();
  const reportsBySite = getLatestReportsBySite(placeFile, reports);
  return sites
    .slice(0, limit)
    .map((site) => ({
      ...placeFile.readPlace(site),
      driveMinutes: Math.ceil(site.distanceKm / kmPerMinute),
      report: reportsBySite.get(getSiteKey(site)),
    }));
}
