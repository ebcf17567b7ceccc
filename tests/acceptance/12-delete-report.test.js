import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { NOW } from '../support/inspectionFixtures.js';
import { createDriver, pushInspection } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('a deleted report is gone from the list, from sharing and from the server', async () => {
  const driver = await createDriver(backend);
  await pushInspection(driver);
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  const { sharedItems } = phone.adapters.sharing;
  await press('Reports tab');
  await press('12 Jan 2027, 09:00');
  await press('Share PDF');
  await waitFor(() => expect(sharedItems).toHaveLength(1));

  await press('Delete report');
  expect(
    await screen.findByText(/retention period is 15 months: until 12 Apr 2028/),
  ).toBeOnTheScreen();
  await press('Delete');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(screen.queryByText('Share PDF')).not.toBeOnTheScreen();
  expect(sharedItems).toEqual([]);
  await phone.waitUntilSynced();
  expect(await driver.pullRecords('inspections')).toEqual([]);
});
