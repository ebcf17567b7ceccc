import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import { buildDesnzFile, importFuelFiles } from '../../dev/backend/fuelFiles.js';
import { rateBrokers } from '../../dev/seed/brokerRatings.js';
import { buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { fill, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';
import { createPlace } from '../support/places.js';
import { setUpPlaces } from '../support/placesFlow.js';

const backend = setUpFlowBackend();
const openTile = setUpPlaces(backend, [
  createPlace('fuel', 'Truck Pumps', { eastKm: 8 }),
  createPlace('truck_stop', 'Night Owl', { northKm: 3 }),
]);

async function openTool(name, arrange) {
  const owner = await createFleetOwner(backend, { settings: {} });
  await arrange?.(owner);
  await launchSignedIn(backend, owner);
  await press('Pro Hub');
  await press(name);
}

async function reportPrice(text) {
  const { phone } = await openTile('Services');
  await press('Report price at Truck Pumps');
  await fill('Diesel price a litre', text);
  await press('Send price');
  return phone;
}

test('a free driver’s pump price reaches the hub with its age', async () => {
  const phone = await reportPrice('145.9');
  await screen.findByText('You reported £1.459');
  await phone.killApp();
  await openTool('Fuel prices');
  expect(await screen.findByText('£1.459 a litre')).toBeOnTheScreen();
  expect(screen.getByText(/^Driver report · (Just now|\d+ min ago)$/)).toBeOnTheScreen();
});

test('an implausible pump price is refused', async () => {
  await reportPrice('14.59');
  expect(await screen.findByText(/from £0.80 to £3.00 a litre/)).toBeOnTheScreen();
});

test('one tap puts an official average into the calculator', async () => {
  await importFuelFiles(backend, { 'uk.csv': buildDesnzFile([['02/03/2026', 151.2]]) });
  await openTool('Fuel prices');
  await press('Averages');
  await screen.findByText('UK Department for Energy Security and Net Zero · 2 Mar 2026');
  await press('Use £1.512 in the calculator');
  expect(await screen.findByLabelText('Fuel price')).toHaveDisplayValue('1.512');
});

test('two spellings of a lane show as one, with its median and range', async () => {
  const job = { costSheet: SAMPLE_COST_SHEET, closedAt: new Date().toISOString() };
  await openTool('Lane rates', (owner) =>
    owner.pushRecords('jobs', [
      buildJob({ ...job, pickup: 'Dallas, TX', rate: '1000.00' }),
      buildJob({ ...job, pickup: 'dallas tx', rate: '1500.00' }),
    ]),
  );
  expect(await screen.findByText('$2.50 a mile')).toBeOnTheScreen();
  expect(screen.getByText('Median of 2 jobs, from $2.00 to $3.00')).toBeOnTheScreen();
});

test('rates are shared only after the owner opts in', async () => {
  const name = 'Add my rates to the community';
  await openTool('Lane rates');
  await screen.findByRole('checkbox', { name, checked: false });
  await press(name);
  expect(await screen.findByRole('checkbox', { name, checked: true })).toBeOnTheScreen();
});

test('a broker of the fleet is listed with its pay score', async () => {
  await openTool('Broker pay scores', async (owner) => {
    for (const user of [owner, await createUser(backend), await createUser(backend)]) {
      await rateBrokers(user, [{ mc: '900101', daysToPay: 35 }]);
    }
  });
  expect(await screen.findByText('90/100')).toBeOnTheScreen();
});

test('the truck stop directory lists truck stops only', async () => {
  await openTool('Truck stop directory');
  expect(await screen.findByText('Night Owl')).toBeOnTheScreen();
  expect(screen.queryByText('Truck Pumps')).toBeNull();
});
