import { act, screen } from '@testing-library/react-native';
import { buildJob } from '../../dev/seed/jobRecords.js';
import { fill, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { fillAll, launchDriver, NOW, SAMPLE_LOAD_INPUTS } from '../support/jobs.js';

const backend = setUpFlowBackend();

async function calculateSampleLoad(options) {
  const { phone } = await launchDriver(backend, options);
  await press('Load Calculator');
  await fillAll(SAMPLE_LOAD_INPUTS);
  return phone;
}

test.each([
  ['Consumption', '0', 'Consumption must be more than 0.'],
  ['Deadhead', '-5', 'Empty distance cannot be less than 0.'],
  ['Rate', 'lots', '"lots" is not a number.'],
  ['Fuel price', '1,459', '"1,459" could mean 1459 or 1.459. Type the one you mean.'],
])('%s of "%s" shows a message and no profit', async (label, text, expectedMessage) => {
  await calculateSampleLoad();
  await fill(label, text);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Profit: /)).toBeNull();
});

test('consumption and fuel price are remembered after a restart', async () => {
  const phone = await calculateSampleLoad();
  await phone.restartApp();
  await press('Load Calculator');
  expect(await screen.findByLabelText('Consumption')).toHaveDisplayValue('6.5');
  expect(screen.getByLabelText('Fuel price')).toHaveDisplayValue('4.00');
});

test('a load can have its own units and decimal commas', async () => {
  await launchDriver(backend);
  await press('Load Calculator');
  for (const name of ['Units', '€ EUR', 'Kilometres', 'L/100 km', 'Litres', 'Done'])
    await press(name);
  await fillAll({ Rate: '1.234,50', Loaded: '500', Consumption: '30', 'Fuel price': '1,60' });
  expect(await screen.findByLabelText('Profit: €994.50')).toBeOnTheScreen();
});

test('running costs give a second figure beside the profit', async () => {
  await calculateSampleLoad();
  await press('Running costs');
  await fill('Dispatch or factoring', '5');
  await press('Save');
  expect(await screen.findByLabelText('Profit after running costs: $1,480.77')).toBeOnTheScreen();
  expect(screen.getByLabelText('Profit: $1,580.77')).toBeOnTheScreen();
});

test('costs saved without a rate keep the rate of the job', async () => {
  await calculateSampleLoad({ jobs: [buildJob({ startedAt: NOW, rate: '1000.00' })] });
  await fill('Rate', '');
  await press('Save to job');
  await press('Dallas, TX to Tulsa, OK');
  expect(await screen.findByLabelText('Expected profit: $580.77')).toBeOnTheScreen();
});

test('the calculator opens with the fuel price in its route params', async () => {
  const { phone } = await launchDriver(backend);
  const params = { fuelPrice: '1.459', fuelUnit: 'l', currency: 'GBP' };
  await act(async () =>
    phone.adapters.notifications.tap({ data: { route: 'LoadCalculator', params } }),
  );
  expect(await screen.findByLabelText('Fuel price')).toHaveDisplayValue('1.459');
  expect(screen.getByText('£/L')).toBeOnTheScreen();
});
