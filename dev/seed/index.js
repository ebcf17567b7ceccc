import { randomUUID } from 'node:crypto';
import { createUser } from '../backend/apiUser.js';
import { importModules } from '../commands/importModules.js';
import { UK_DRIVER, US_DRIVER } from './drivers.js';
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

/** Fills an empty backend through its HTTP API, with each module of features/ in name order. */
export async function seedBackend(backend, now = new Date().toISOString()) {
  const ukDriver = await createDriver(backend, UK_DRIVER, now);
  const usDriver = await createDriver(backend, US_DRIVER, now);
  const context = { backend, now, ukDriver, usDriver };
  for (const { seedFeature } of await importModules('dev/seed/features'))
    await seedFeature(context);
  return context;
}
