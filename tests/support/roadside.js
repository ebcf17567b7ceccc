import { SINGLETON_ID } from '@haulworthy/domain';
import { readAsset } from '../../dev/assets/index.js';
import { NOW } from './inspectionFixtures.js';
import { createDriver, pushInspection } from './inspections.js';
import { buildDocuments, buildOpenLog } from './legalStatus.js';

/**
 * Creates a UK driver who is legal at NOW. `report` (or null) goes to `pushInspection`,
 * `documentChanges` to `buildDocuments`, and `dutySteps` to `buildOpenLog`.
 */
export async function createLegalDriver(
  backend,
  { report = {}, documentChanges, dutySteps = 'other 1' } = {},
) {
  const driver = await createDriver(backend);
  if (report) await pushInspection(driver, report);
  const { entries, openingBalance } = buildOpenLog(dutySteps);
  await driver.pushRecords('dutyEntries', entries);
  await driver.pushRecords('openingBalances', [{ id: SINGLETON_ID, ...openingBalance }]);
  const fileId = await driver.uploadFile(readAsset('paperwork.jpg'));
  const pages = [{ fileId, source: 'camera', at: NOW }];
  await driver.pushRecords(
    'documents',
    buildDocuments(documentChanges).map((document) => ({ pages, ...document })),
  );
  return driver;
}
