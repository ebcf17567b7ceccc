import { screen } from '@testing-library/react-native';
import { fill, findControl, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { createDriver, passAllItems } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('Sign is disabled with a message until the defect has a photo', async () => {
  await launchSignedIn(backend, await createDriver(backend));
  await press('Start walkaround');
  await passAllItems();
  await press('Horn: Defect');
  await fill('What is wrong?', 'No sound');
  await press('Not safe to drive');
  await fill('Odometer', '120000');
  await fill('Defects reported to', 'Workshop');
  expect(await screen.findByText('Horn: add a photo')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign')).toBeDisabled();

  await press('Take photo');
  expect(await findControl('Sign')).toBeEnabled();
});
