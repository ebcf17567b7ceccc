// Every collection that syncs. docs/architecture.md describes the properties of a collection.
import { settingsCollection } from '../accounts/settings.js';
import { carrierCollections } from '../carriers/collections.js';
import { deadlineCollections } from '../deadlines/collections.js';
import { documentCollections } from '../documents/collections.js';
import { guideCollections } from '../guides/collections.js';
import { hoursCollections } from '../hours/collections.js';
import { inspectionCollections } from '../inspections/collections.js';
import { jobCollections } from '../jobs/collections.js';
import { obdCollections } from '../obd/collections.js';
import { vehiclesCollection } from '../vehicles/index.js';

export const COLLECTIONS = [
  settingsCollection,
  vehiclesCollection,
  ...inspectionCollections,
  ...hoursCollections,
  ...deadlineCollections,
  ...documentCollections,
  ...guideCollections,
  ...jobCollections,
  ...carrierCollections,
  ...obdCollections,
];

/** The id of the only record of a collection that holds one record for each user. */
export const SINGLETON_ID = '00000000-0000-0000-0000-000000000000';

const collectionsByName = new Map(COLLECTIONS.map((collection) => [collection.name, collection]));

export const getCollection = (name) => collectionsByName.get(name);
