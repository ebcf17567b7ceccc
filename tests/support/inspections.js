import { createDefects, isTruck } from '@haulworthy/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { readAsset } from '../../dev/assets/index.js';
import { createUser } from '../../dev/backend/apiUser.js';
import { buildDraft, buildInspection } from '../../dev/seed/inspectionRecords.js';
import { fill, press } from './actions.js';
import { buildDefectAnswer, NOW, TRACTOR, TRAILER } from './inspectionFixtures.js';

/** Creates a user who owns `vehicles`, of which the first truck and first trailer are current. */
export async function createDriver(
  backend,
  { region = 'UK_EU', vehicles = [TRACTOR, TRAILER] } = {},
) {
  const settings = {
    name: 'Sam Okafor',
    company: 'Okafor Transport',
    currentTruckId: vehicles.find(isTruck)?.id,
    currentTrailerId: vehicles.find((vehicle) => !isTruck(vehicle))?.id,
  };
  const driver = await createUser(backend, { region, settings });
  await driver.pushRecords('vehicles', vehicles);
  return driver;
}

async function createReportOptions(driver, { defects = {}, ...options }) {
  const answers = {};
  for (const [code, fields] of Object.entries(defects)) {
    const photoFileId = await driver.uploadFile(readAsset('tyre.jpg'));
    answers[code] = buildDefectAnswer({ photoFileId, ...fields });
  }
  return {
    region: driver.region,
    vehicles: [TRACTOR, TRAILER],
    reportedTo: 'Workshop',
    answers,
    ...options,
  };
}

/** Stores a report and its defects. `options.defects` maps item codes to `buildDefectAnswer` fields. */
export async function pushInspection(driver, options = {}) {
  const signatureFileId = await driver.uploadFile(readAsset('signature.png'));
  const inspection = buildInspection({
    at: NOW,
    signatureFileId,
    ...(await createReportOptions(driver, options)),
  });
  await driver.pushRecords('inspections', [inspection]);
  return { inspection, defects: await driver.pushRecords('defects', createDefects(inspection)) };
}

/** Stores a draft that is ready to sign, unless `options` make it incomplete. */
export async function pushDraft(driver, options = {}) {
  const draft = buildDraft({ startedAt: NOW, ...(await createReportOptions(driver, options)) });
  await driver.pushRecords('inspectionDrafts', [draft]);
}

/** Presses every OK button without waiting for the previous press to be saved. */
export async function passAllItems() {
  const buttons = await screen.findAllByLabelText(/: OK$/);
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
}

export async function signForm() {
  await press('Sign');
  await press('Draw signature');
  await press('Sign and save');
}

/** Completes the open checklist without defects, and waits for its report. */
export async function completeInspection({ odometer = '120000' } = {}) {
  await passAllItems();
  if (odometer) await fill('Odometer', odometer);
  await signForm();
  await screen.findByText('Share PDF');
}
