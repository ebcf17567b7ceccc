import {
  calculateCommunityRate,
  calculateMedianRate,
  groupLanes,
  summarizeLane,
  toLanePlaceKey,
} from '@haulworthy/domain';
import { slicePage } from '../database/pages.js';
import { runTransaction } from '../database/queries.js';
import SUBDIVISION_NAMES from '../importers/subdivisions.json' with { type: 'json' };
import {
  listContributedRates,
  listLaneSamples,
  lockContributor,
  replaceContributions,
} from '../repositories/laneRates.js';

const listLanes = async (database, fleetId) =>
  groupLanes(await listLaneSamples(database, fleetId), SUBDIVISION_NAMES.US);

/** `search` names a pickup or a drop, or both as "Dallas to Tulsa". */
function filterLanes(lanes, search) {
  const placeKeys = search.split(/ to /i).map((text) => toLanePlaceKey(text));
  return lanes.filter(({ id, pickup, drop }) => {
    const laneText = [id, toLanePlaceKey(pickup), toLanePlaceKey(drop)].join('/');
    return placeKeys.every((placeKey) => laneText.includes(placeKey));
  });
}

export async function getLanePage(database, fleetId, { distanceUnit, search, cursor }) {
  const allLanes = await listLanes(database, fleetId);
  const lanes = search ? filterLanes(allLanes, search) : allLanes;
  const page = slicePage(lanes, cursor);
  return { ...page, items: page.items.map((lane) => summarizeLane(lane, distanceUnit)) };
}

export async function addCommunityRates(database, lanes) {
  const laneIds = lanes.map(({ id }) => id);
  const contributions = await listContributedRates(database, laneIds);
  return lanes.map((lane) => {
    const ratesPerKm = contributions.find(({ laneId }) => laneId === lane.id)?.ratesPerKm ?? [];
    return { ...lane, community: calculateCommunityRate(ratesPerKm, lane.distanceUnit) };
  });
}

export const refreshContributions = (pool, fleetId) =>
  runTransaction(pool, async (client) => {
    if (!(await lockContributor(client, fleetId))) return;
    const contributions = (await listLanes(client, fleetId)).map(({ id, samples }) => ({
      laneId: id,
      ratePerKm: calculateMedianRate(samples, 'km').toFixed(8),
    }));
    await replaceContributions(client, fleetId, contributions);
  });
