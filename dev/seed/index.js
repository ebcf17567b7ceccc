import { randomUUID } from 'node:crypto';
import { createUser } from '../backend/apiUser.js';
import { importExamplePlaces, importPoiDirectory } from '../backend/places.js';
import { importModules } from '../commands/importModules.js';
import { UK_DRIVER, US_DRIVER } from './drivers.js';
import { createExamplePlaces } from './examplePlaces.js';
import { FLEET_OWNER } from './fleetRecords.js';
import { createWorkdays } from './workdays.js';

export const TEST_LOGINS = [UK_DRIVER, US_DRIVER, FLEET_OWNER];

async function createDriver(backend, profile, now) {
  const truck = { id: randomUUID(), ...profile.truck };
  const trailer = { id: randomUUID(), ...profile.trailer };
  const settings = { ...profile.settings, currentTruckId: truck.id, currentTrailerId: trailer.id };
  const user = await createUser(backend, { ...profile, settings });
  await user.pushRecords('vehicles', [truck, trailer]);
  return { ...profile, ...user, truck, trailer, workdays: createWorkdays(profile, now) };
}

async function importPlaces(backend) {
  const { POI_DIRECTORY } = process.env;
  if (POI_DIRECTORY) await importPoiDirectory(backend, POI_DIRECTORY);
  else await importExamplePlaces(backend, [UK_DRIVER, US_DRIVER].flatMap(createExamplePlaces));
  return { hasExamples: !POI_DIRECTORY };
}

async function seedFeatures({ backend, now, placesImport }) {
  const ukDriver = await createDriver(backend, UK_DRIVER, now);
  const usDriver = await createDriver(backend, US_DRIVER, now);
  const context = { backend, now, placesImport, ukDriver, usDriver };
  for (const { seedFeature } of await importModules('dev/seed/features'))
    await seedFeature(context);
  return context;
}

/** Fills an empty backend through its HTTP API, with each module of features/ in name order. */
export async function seedBackend(backend, now = new Date().toISOString()) {
  // The import takes seconds in a child process, so it runs concurrently with the earlier features.
  const placesImport = importPlaces(backend);
  const [context] = await Promise.all([seedFeatures({ backend, now, placesImport }), placesImport]);
  return context;
}
