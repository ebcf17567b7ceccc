import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { MONDAY_MORNING } from '../support/hours.js';
import { tapStatus } from '../support/hoursActions.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('4 h 31 min of driving in the UK shows a serious break infringement', async () => {
  const phone = await launchSignedIn(backend, await createUser(backend), { now: MONDAY_MORNING });
  await press('Hours tab');
  await tapStatus('Drive');
  await phone.advanceMinutes(4 * 60 + 31);
  await tapStatus('Rest');

  await press(/Serious: break after 4\.5 h/);
  expect(await screen.findByText(/You drove 4 h 31 min without a full break/)).toBeOnTheScreen();
  expect(screen.getByText('1 min over. EU category: minor.')).toBeOnTheScreen();
  expect(screen.getByText('Regulation (EC) 561/2006, Article 7')).toBeOnTheScreen();
  expect(screen.getByText('Drive, 4 h 31 min')).toBeOnTheScreen();
});
