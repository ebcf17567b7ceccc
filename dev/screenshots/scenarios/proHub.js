import { createFleetOwner } from '../../backend/fleets.js';
import { buildDetentionSession, buildJob } from '../../seed/jobRecords.js';

const FULL_HEIGHT = { isFullHeight: true };
const FREIGHT_BILL_INPUTS = {
  Shipper: 'Trinity Steel Supply',
  Consignee: 'Green Country Tank Works',
  Commodity: 'Steel coil',
  Packages: '6',
  'Weight or volume': '42,000 lb',
  'Business address': '900 Example Road\nDallas, TX 75201',
  'Registration numbers': 'MC 900555 · USDOT 9900555',
};

async function captureInvoices({ press, goBack, capture, capturePdf }) {
  await press('Invoices');
  await capture('hub-invoices');
  await press(/overdue/);
  await capture('hub-invoice-sent', FULL_HEIGHT);
  await press('Share PDF');
  await capturePdf('hub-vat-invoice');
  await press('Mark as paid');
  await capture('hub-invoice-payment');
  await press('Close');
  await press('Void invoice');
  await capture('hub-invoice-void');
  await press('Cancel');
  await goBack();
  await press('New invoice');
  await capture('hub-jobs');
  await press('Start a blank invoice');
  await capture('hub-vat-invoice-form', FULL_HEIGHT);
  await goBack();
  await goBack();
}

async function captureRatesAndFuel({ press, goBack, capture }) {
  await press('Lane rates');
  await capture('hub-lanes');
  await press(/Rugby to Leeds/);
  await capture('hub-lane-history');
  await press('Close');
  await goBack();
  await press('Fuel prices');
  await press('Cheapest diesel');
  await capture('hub-fuel-stations');
  await press('Averages');
  await capture('hub-fuel-averages');
  await goBack();
  await press('Truck stop directory');
  await capture('hub-truck-stops');
}

async function captureFreightBill({ press, fill, capture, capturePdf }) {
  await press('Invoices');
  await capture('hub-invoices-empty');
  await press('New invoice');
  await press(/detention claim/);
  await press('Save draft');
  await press('Not sent');
  await capture('hub-invoice-incomplete');
  await press('Edit draft');
  for (const [label, text] of Object.entries(FREIGHT_BILL_INPUTS)) await fill(label, text);
  await capture('hub-freight-bill-form', FULL_HEIGHT);
  await press('Save draft');
  await press('Send invoice');
  await capture('hub-invoice-send');
  await press('Number and share');
  await capturePdf('hub-freight-bill');
}

async function createUsOwner(backend, usDriver) {
  const { name, company } = usDriver.settings;
  const owner = await createFleetOwner(backend, { region: 'US', settings: { name, company } });
  const { start, end } = usDriver.workdays[0];
  const jobs = [
    { brokerName: 'Redbud Logistics', brokerMc: '900101' },
    { brokerName: 'Lone Mesa Transportation Brokerage', brokerMc: '900104' },
    { brokerName: 'Prairie Star', brokerMc: '900105' },
  ].map((broker) => buildJob({ ...broker, ref: 'RB-48213', rate: '980.00', closedAt: end }));
  await owner.pushRecords('jobs', jobs);
  await owner.pushRecords('detentionSessions', [
    buildDetentionSession(jobs[0], { arriveAt: start, departAt: end }),
  ]);
  return owner;
}

export async function runScenario({ backend, openPhone, fleetOwner, ukDriver, usDriver }) {
  const ukPhone = await openPhone();
  await ukPhone.signIn({ ...fleetOwner, base: ukDriver.base });
  await ukPhone.press('Pro Hub');
  await ukPhone.waitForText('Waiting for payment');
  await ukPhone.capture('hub');
  await captureInvoices(ukPhone);
  await captureRatesAndFuel(ukPhone);
  await ukPhone.page.getByText('Report price').first().click();
  await ukPhone.fill('Diesel price a litre', '145.9');
  await ukPhone.capture('hub-pump-price');
  await ukPhone.press('Send price');
  await ukPhone.waitForText('You reported');
  await ukPhone.capture('hub-pump-price-sent');

  const usPhone = await openPhone();
  await usPhone.signIn(await createUsOwner(backend, usDriver));
  await usPhone.press('Pro Hub');
  await usPhone.press('Broker pay scores');
  await usPhone.capture('hub-pay-scores');
  await usPhone.goBack();
  await captureFreightBill(usPhone);
}
