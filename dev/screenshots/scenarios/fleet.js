import { delay } from 'es-toolkit';
import { createUser, readBody } from '../../backend/apiUser.js';

async function captureDriver({ press, goBack, capture, waitForText }, name) {
  await press(new RegExp(`^${name}`));
  await waitForText('Remove from fleet');
  await capture('fleet-driver', { isFullHeight: true });
  await press(/^Reports$/);
  await capture('fleet-driver-reports');
  await press(/1 defect found/);
  await waitForText('Record repair');
  await capture('fleet-driver-report');
  await goBack();
  await goBack();
  await press(/^Hours$/);
  await capture('fleet-driver-hours');
  await press(/Drove/);
  await capture('fleet-driver-day');
  await press('Close');
  await goBack();
  await press(/^Jobs$/);
  await capture('fleet-driver-jobs');
  await press(/^Rugby to/);
  await capture('fleet-job-correction');
  await press('Close');
  await goBack();
  await goBack();
}

async function captureManagement({ press, fill, goBack, capture, waitForText }, email) {
  await press('Manage fleet');
  await capture('fleet-manage');
  await press(/^Export for an audit/);
  await capture('fleet-audit');
  await goBack();
  await press(/^Former drivers/);
  await capture('fleet-former-drivers');
  await goBack();
  await press(/^Invitations/);
  await press('Invite drivers');
  await fill('Email addresses', `${email}\nrhys.morgan@example.com`);
  await capture('fleet-invite');
  await press('Send 2 invitations');
  await waitForText('Waiting');
  await capture('fleet-invitations');
}

async function captureJoining({ press, fill, goBack, capture, waitForText }, code) {
  await press('Settings tab');
  await press(/^My fleet/);
  await fill('Code', code);
  await capture('fleet-code');
  await press('See what is shared');
  await waitForText('The owner sees');
  await capture('fleet-terms', { isFullHeight: true });
  await press('Accept and join');
  await waitForText('Same vehicle?');
  await capture('fleet-membership');
  await press('Leave fleet');
  await capture('fleet-leave');
  await press('Cancel');
  await goBack();
}

export async function runScenario({ backend, openPhone, fleetOwner, fleetDrivers }) {
  const { truck, settings } = fleetDrivers[3];
  const newDriver = await createUser(backend, { email: 'tess.howell@example.com', tier: 'fleet' });
  await newDriver.pushRecords('vehicles', [{ ...truck, id: undefined }]);

  const phone = await openPhone();
  const { press, goBack, capture, waitForText } = phone;
  await phone.signIn(fleetOwner);
  await press('Fleet Dashboard');
  await waitForText('40 drivers');
  await capture('fleet-dashboard');
  await capture('fleet-dashboard-full', { isFullHeight: true });
  await captureDriver(phone, settings.name);
  await press('Vehicles');
  await capture('fleet-vehicles');
  await press(new RegExp(`^${truck.reg}`));
  await capture('fleet-vehicle', { isFullHeight: true });
  await goBack();
  await press('Money');
  await capture('fleet-money', { isFullHeight: true });
  await press('Show all 40 trucks');
  await capture('fleet-profit-list');
  await goBack();
  await captureManagement(phone, newDriver.email);

  const driverPhone = await openPhone();
  await driverPhone.signIn(newDriver);
  await driverPhone.press('Fleet Dashboard');
  await driverPhone.capture('fleet-create');
  await driverPhone.goBack();
  while (backend.mailServer.listMessages(newDriver.email).length === 0) await delay(100);
  const [{ text }] = backend.mailServer.listMessages(newDriver.email);
  await captureJoining(driverPhone, /\d{8}/.exec(text)[0]);
  readBody(await newDriver.http.delete('/membership'));
}
