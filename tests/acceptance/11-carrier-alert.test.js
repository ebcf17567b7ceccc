import { act, screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { fill, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

test('with alerts on, a changed status sends a push whose tap opens Carrier Check', async () => {
  const phone = await launchSignedIn(backend, await createUser(backend, { region: 'US' }));
  const { notifications, pushTokens } = phone.adapters;
  await press('Carrier Check');
  await fill('USDOT number', 'USDOT 9900100');
  await press('Check my record');
  await screen.findByText('Authority is active');
  expect(screen.getByRole('checkbox', { name: 'Alert me to changes' })).toBeChecked();
  await waitUntil(async () => (await backend.query('select token from push_tokens'))[0]);
  await goBack();

  await backend.call('fmcsaServer.putFirm', { dotNumber: '9900100', isAuthorized: false });
  await backend.query("select graphile_worker.add_job('checkWatchedCarriers')");

  const message = await waitUntil(
    async () => (await backend.call('pushServer.listMessages', pushTokens.token))[0],
  );
  expect(message).toMatchObject({
    title: 'USDOT 9900100 has changed',
    body: 'Carrier authority changed from “Active” to “Inactive”.',
  });
  await act(async () => notifications.tap(message));
  expect(await screen.findByText('Carrier authority is inactive')).toBeOnTheScreen();
  expect(screen.getByText(message.body)).toBeOnTheScreen();
});
