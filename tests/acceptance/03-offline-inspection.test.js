import { screen } from '@testing-library/react-native';
import { readAsset } from '../../dev/assets/index.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { completeInspection, createDriver } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('an inspection signed without signal is saved locally and syncs on reconnect', async () => {
  const driver = await createDriver(backend);
  const phone = await launchSignedIn(backend, driver);
  phone.goOffline();
  await phone.restartApp();
  await press('Start walkaround');
  await completeInspection({ odometer: '120,450' });

  await phone.restartApp();
  await press('Reports tab');
  expect(await screen.findByText('Saved on phone')).toBeOnTheScreen();
  expect(await driver.pullRecords('inspections')).toEqual([]);

  await phone.goOnline();
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  const [inspection] = await driver.pullRecords('inspections');
  expect(inspection).toMatchObject({
    odometer: 120450,
    operator: 'Okafor Transport',
    lat: 52.3702,
    lng: -1.2651,
  });
  const signature = await driver.http.get(`/files/${inspection.signatureFileId}`, {
    responseType: 'arraybuffer',
  });
  expect(readAsset('signature.png').equals(signature.data)).toBe(true);
});
