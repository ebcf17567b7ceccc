import { screen } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import { press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';

const backend = setUpFlowBackend();

test('a free user who taps Broker Check gets the paywall with the store prices', async () => {
  const phone = await launchSignedIn(backend, await createUser(backend));
  phone.adapters.billing.products = [
    { tier: 'pro', period: 'month', price: '11.49', displayPrice: '11,49 €' },
    { tier: 'pro', period: 'year', price: '109.00', displayPrice: '109,00 €' },
    { tier: 'fleet', period: 'month', price: '44.99', displayPrice: '44,99 €' },
    { tier: 'fleet', period: 'year', price: '449.00', displayPrice: '449,00 €' },
  ];

  await press('Broker Check');
  expect(await screen.findByText('11,49 € a month')).toBeOnTheScreen();
  expect(screen.getByText('44,99 € a month')).toBeOnTheScreen();

  await press('Annual');
  expect(screen.getByText('109,00 € a year')).toBeOnTheScreen();
  expect(screen.getByText('449,00 € a year')).toBeOnTheScreen();
  expect(screen.getByText('Renews at 109,00 € a year until you cancel.')).toBeOnTheScreen();
});
