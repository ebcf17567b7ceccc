import { randomUUID } from 'node:crypto';
import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };
const LEGAL_ANSWER = /^Am I legal to drive today\? /;

async function captureRecords({ press, goBack, capture, capturePdf, signIn }, driver, prefix) {
  await signIn(driver);
  await capture(`home-${prefix}`);
  await capture(`home-${prefix}-full`, FULL_HEIGHT);
  await press(LEGAL_ANSWER);
  await capture(`legal-${prefix}`, FULL_HEIGHT);
  await goBack();
  await press('Roadside mode');
  await capture(`roadside-${prefix}`, FULL_HEIGHT);
  await press('Share PDF');
  await capturePdf(`roadside-${prefix}-pdf`);
  await press(/^Today and the previous/);
  await capture(`roadside-${prefix}-hours`);
  await press(/Day graph/);
  await capture(`roadside-${prefix}-day`, FULL_HEIGHT);
  await goBack();
  await goBack();
}

async function captureLock({ press, fill, goBack, capture }) {
  await press('Choose what to show');
  await capture('roadside-choices');
  await press('Done');
  await press('Lock');
  await fill('PIN', '2580');
  await capture('roadside-lock');
  await press('Lock');
  await capture('roadside-locked');
  const rowsByName = {
    document: /Driving licence/,
    report: /^Pre-trip/,
    defect: /Repaired|safe to drive/,
  };
  for (const [name, row] of Object.entries(rowsByName)) {
    await press(row);
    await capture(`roadside-${name}`);
    await goBack();
  }
  await press('Unlock');
  await fill('PIN', '1111');
  await press('Unlock');
  await capture('roadside-wrong-pin');
  await press('Forgot the PIN?');
  await capture('roadside-forgotten-pin');
}

async function captureExport({ press, capture, waitForText, signIn, setOffline }, driver) {
  await signIn(driver);
  await press('Settings tab');
  await press('Export my data');
  await capture('export');
  await press('Create export');
  await waitForText('Share ZIP');
  await capture('export-ready');
  await setOffline(true);
  await press('Export again');
  await waitForText('could not be fetched');
  await capture('export-incomplete');
}

async function captureProblems({ press, capture, signIn }, backend) {
  const truck = {
    id: randomUUID(),
    type: 'rigid',
    reg: 'RG70 XYZ',
    heightM: 3.6,
    odometerUnit: 'mi',
  };
  const driver = await createUser(backend, { settings: { currentTruckId: truck.id } });
  await driver.pushRecords('vehicles', [truck]);
  const expiry = { dueDate: '2026-01-05', remindDays: [] };
  await driver.pushRecords('deadlines', [
    { ...expiry, type: 'licence', presetCode: 'driver_cpc' },
    { ...expiry, type: 'MOT', presetCode: 'mot', vehicleId: truck.id },
  ]);
  await signIn(driver);
  await capture('home-failing');
  await press(LEGAL_ANSWER);
  await capture('legal-failing', FULL_HEIGHT);
}

export async function runScenario({ openPhone, backend, ukDriver, usDriver }) {
  const newPhone = await openPhone();
  await newPhone.signIn(await createUser(backend));
  await newPhone.capture('home-new');
  await newPhone.capture('home-new-full', FULL_HEIGHT);
  await newPhone.press('Roadside mode');
  await newPhone.capture('roadside-empty');

  await captureProblems(await openPhone(), backend);
  await captureExport(await openPhone(), ukDriver);
  await captureRecords(await openPhone(), usDriver, 'us');
  const ukPhone = await openPhone();
  await captureRecords(ukPhone, ukDriver, 'uk');
  await captureLock(ukPhone);
}
