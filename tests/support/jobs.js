import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { fill, press } from './actions.js';
import { launchSignedIn } from './phone.js';

/** 08:00 on a Tuesday in the drivers' home-base zone. */
export const NOW = '2027-01-05T14:00:00.000Z';
export const PHONE_OPTIONS = { now: NOW, timeZone: 'America/Chicago' };
export const SAMPLE_LOAD_INPUTS = {
  Rate: '2000',
  Loaded: '500',
  Deadhead: '100',
  Consumption: '6.5',
  'Fuel price': '4.00',
  Tolls: '50',
};

/** Signs in a new US driver. Each other option names a collection, and lists its records. */
export async function launchDriver(backend, { tier, ...recordsByCollection } = {}) {
  const user = await createUser(backend, { region: 'US', tier, settings: { name: 'Ana Ruiz' } });
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    await user.pushRecords(collection, records);
  }
  return { user, phone: await launchSignedIn(backend, user, PHONE_OPTIONS) };
}

export async function fillAll(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await fill(label, text);
}

/** Starts the clock, and opens its session. */
export async function startDetention() {
  await press('Start detention');
  await press(/Waiting at/);
}

export async function setHourlyRate(text) {
  await press('Add the hourly rate');
  await fill('Hourly rate', text);
  await press('Save');
  await screen.findByLabelText(/^Hourly rate: /);
}

/** Shares the claim on screen, and returns the text of the rendered PDF on one line. */
export async function readSharedClaim(backend, phone) {
  const { sharedItems } = phone.adapters.sharing;
  await press('Share claim PDF');
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return (await backend.readPdfText(sharedItems[0].document)).replace(/\s+/g, ' ');
}
