import { screen } from '@testing-library/react-native';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { fillAll, launchDriver, SAMPLE_LOAD_INPUTS } from '../support/jobs.js';

const backend = setUpFlowBackend();

test('rate 2000, 500 loaded, 100 deadhead, 6.5 mpg, fuel 4.00 and tolls 50 give 1580.77', async () => {
  await launchDriver(backend);
  await press('Load Calculator');
  await fillAll(SAMPLE_LOAD_INPUTS);
  expect(await screen.findByLabelText('Profit: $1,580.77')).toBeOnTheScreen();
});
