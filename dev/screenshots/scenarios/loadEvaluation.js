import { toDateTime } from '@haulworthy/domain';
import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };

async function openEvaluation({ page, signIn, press, fill, capture }, user, inputs) {
  await signIn(user);
  await page.getByLabel('Sync: Up to date').waitFor();
  // Other scenarios share the seeded drivers, so edits stay on this phone.
  await page.route('**/sync', (route) => route.abort());
  await press('Load Calculator');
  for (const [label, text] of Object.entries(inputs)) await fill(label, text);
  await capture('load-entry');
  await press('Should I take it?');
}

async function pickDateTime({ press, fill }, label, dateTime) {
  const values = { date: dateTime.toISODate(), time: dateTime.toFormat('HH:mm') };
  for (const [mode, value] of Object.entries(values)) {
    await press(`${label} ${mode}`);
    await fill('Picked value', value);
    await press('Done');
  }
}

async function captureUsLoad(phone, tomorrow) {
  const { press, fill, capture, waitForText } = phone;
  async function editSection(title, name, edit) {
    await press(title);
    await edit();
    await capture(`load-dialog-${name}`);
    await press('Update');
  }

  await capture('load-first');
  await press(/before running costs/);
  await fill('Fixed costs a month', '4200');
  await fill('Distance a month', '9000');
  await fill('Maintenance and tires', '0.21');
  await press('Save');
  await editSection('Free from', 'free', async () => {
    await pickDateTime(phone, 'Ready to leave', tomorrow.set({ hour: 6 }));
    await press('Resting');
  });
  await editSection('Pickup', 'pickup', async () => {
    await fill('Place', 'Fort Worth, TX');
    await pickDateTime(phone, 'Appointment', tomorrow.set({ hour: 9 }));
  });
  await editSection('Drop', 'drop', async () => {
    await fill('Place', 'Chicago, IL');
    await pickDateTime(phone, 'Appointment', tomorrow.plus({ days: 1 }).set({ hour: 20 }));
  });
  await editSection('Distance and speed', 'driving', () => fill('Average speed', '55'));
  await editSection('Broker', 'broker', () => fill('MC number', '900101'));
  await waitForText('REDBUD');
  await capture('load-take', FULL_HEIGHT);
  await editSection('Rate', 'rate', () => fill('Offered rate', '1400'));
  await capture('load-negotiate', FULL_HEIGHT);
  await editSection('Broker', 'broker', () => fill('MC number', '900106'));
  await waitForText('SWITCHGRASS');
  await capture('load-decline', FULL_HEIGHT);
}

export async function runScenario({ backend, openPhone, usDriver, now }) {
  const usPhone = await openPhone({ now });
  const usInputs = {
    Rate: '2600',
    Loaded: '940',
    Deadhead: '45',
    Consumption: '6.5',
    'Fuel price': '3.85',
  };
  await openEvaluation(usPhone, usDriver, usInputs);
  await captureUsLoad(usPhone, toDateTime(now, 'America/Chicago').plus({ days: 1 }).startOf('day'));

  const ukPhone = await openPhone({ now });
  const ukInputs = { Loaded: '610', Empty: '30', Consumption: '9', 'Fuel price': '1.45' };
  await openEvaluation(ukPhone, await createUser(backend), ukInputs);
  await ukPhone.capture('load-new-driver', FULL_HEIGHT);
}
