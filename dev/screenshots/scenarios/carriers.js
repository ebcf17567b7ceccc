import { createUser } from '../../backend/apiUser.js';
import { getDateInDays } from '../../backend/fmcsa/firms.js';

const FULL_HEIGHT = { isFullHeight: true };

async function captureUsDriver({ press, fill, goBack, waitForText, setOffline, capture }) {
  await press('Carrier Check');
  await waitForText('Authority is active');
  await capture('carrier-check', FULL_HEIGHT);
  await goBack();

  await press('Broker Check');
  await capture('broker-search');
  for (const [number, name] of [
    ['900104', 'broker-warnings'],
    ['900105', 'broker-new'],
    ['424242', 'broker-unlisted'],
    ['900101', 'broker-check'],
  ]) {
    await fill('MC number', number);
    await press('Check broker');
    await waitForText('Pay score');
    await capture(name, FULL_HEIGHT);
    await goBack();
  }

  await press('Check broker');
  await press('Compare an offer');
  await fill('Their phone', '(214) 555-0101');
  await fill('Their email', 'loads@redbud-freight.example');
  await capture('broker-offer');
  await press('Compare');
  await waitForText('1 serious warning');
  await capture('broker-offer-mismatch');
  await goBack();
  await setOffline(true);
  await fill('MC number', '900102');
  await press('Check broker');
  await waitForText('No signal');
  await capture('broker-no-signal');
}

async function captureNewCarrier({ press, fill, waitForText, capture }, backend) {
  const { dotNumber } = backend.fmcsaServer.putFirm({
    dotNumber: '9900200',
    name: 'OKONKWO-VANDERBILT REFRIGERATED TRANSPORTATION SERVICES LLC',
    cancellationDate: getDateInDays(24),
  });
  await press('Carrier Check');
  await fill('USDOT number', dotNumber);
  await capture('carrier-number');
  await press('Check my record');
  await waitForText('On file with FMCSA');
  await capture('carrier-cancellation', FULL_HEIGHT);
}

async function captureRating({ press, goBack, capture }) {
  await goBack();
  await press('Jobs tab');
  await press(/Tulsa/);
  await press('Rate broker');
  await press('Paid');
  await capture('broker-rating');
}

async function captureUkDriver({ press, capture }) {
  await press('Carrier Check');
  await capture('operator-licence');
  await press('Edit licence');
  await capture('operator-licence-form');
}

export async function runScenario({ openPhone, backend, ukDriver, usDriver }) {
  async function openSignedInPhone(user) {
    const phone = await openPhone();
    await phone.signIn(user);
    return phone;
  }

  await captureUsDriver(await openSignedInPhone(usDriver));
  await captureUkDriver(await openSignedInPhone(ukDriver));

  const newUser = await createUser(backend, { region: 'US' });
  const closedAt = new Date().toISOString();
  await newUser.pushRecords('jobs', [
    {
      pickup: 'Dallas, TX',
      drop: 'Tulsa, OK',
      brokerName: 'Redbud Logistics',
      brokerMc: '900101',
      rate: '980.00',
      currency: 'USD',
      state: 'closed',
      createdAt: closedAt,
      closedAt,
    },
  ]);
  const phone = await openSignedInPhone(newUser);
  await captureNewCarrier(phone, backend);
  await captureRating(phone);
}
