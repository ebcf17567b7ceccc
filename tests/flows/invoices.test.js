import { screen, waitFor } from '@testing-library/react-native';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import { createDraftInvoice, createSentInvoice } from '../../dev/seed/invoiceRecords.js';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { fill, goBack, pickDate, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { fillAll } from '../support/jobs.js';
import { launchSignedIn } from '../support/phone.js';

const BLANK_INVOICE_INPUTS = {
  Customer: 'Oak Farm',
  'Line 1': 'Pallets',
  Quantity: '3',
  'Unit price': '£1,250.50',
};

const backend = setUpFlowBackend();

async function openHub(owner) {
  const phone = await launchSignedIn(backend, owner);
  await press('Pro Hub');
  return phone;
}

/** Opens the invoice that `createInvoice(owner)` stores. */
async function openInvoice(createInvoice) {
  const owner = await createFleetOwner(backend, { settings: {} });
  await createInvoice(owner);
  const phone = await openHub(owner);
  await press('Invoices');
  await press(/Harbour Foods/);
  return phone;
}

async function startBlankInvoice(owner) {
  const phone = await openHub(owner);
  await press('New invoice');
  await press('Start a blank invoice');
  await fillAll(BLANK_INVOICE_INPUTS);
  return phone;
}

async function findSharedItem({ adapters: { sharing } }) {
  await waitFor(() => expect(sharing.sharedItems).toHaveLength(1));
  return sharing.sharedItems[0];
}

const readSharedPdf = async (phone) =>
  (await backend.readPdfText((await findSharedItem(phone)).document)).replace(/\s+/g, ' ');

test('a closed job and its detention become a numbered freight bill', async () => {
  const owner = await createFleetOwner(backend, {
    region: 'US',
    settings: { company: 'Ruiz Freight' },
  });
  const closedAt = '2026-06-02T16:00:00.000Z';
  const job = buildJob({ ref: 'L-77', brokerName: 'Redbud', rate: '980.00', closedAt });
  const session = buildDetentionSession(job, {
    arriveAt: '2026-06-02T12:30:00.000Z',
    departAt: closedAt,
  });
  await owner.pushRecords('jobs', [job]);
  await owner.pushRecords('detentionSessions', [session]);
  const phone = await openHub(owner);
  await press('New invoice');
  await press(/Dallas, TX to Tulsa, OK/);
  const inputs = {
    Shipper: 'Acme <Steel> & Co',
    Consignee: 'Tulsa Tanks',
    Commodity: 'Steel coil',
    Packages: '14',
    'Business address': '9 Example Road',
  };
  await fillAll(inputs);
  await press('Save draft');
  await press('Send invoice');
  await press('Number and share');
  const text = await readSharedPdf(phone);
  const expectedTexts = [
    'Freight bill · INV-0001',
    'Amount due: $1,055.00',
    'Ruiz Freight',
    'Redbud',
    'L-77',
    'Jun 2, 2026',
  ];
  for (const expectedText of [...expectedTexts, ...Object.values(inputs)])
    expect(text).toContain(expectedText);
});

test('a VAT invoice in euros shows the VAT number and the VAT in sterling', async () => {
  const phone = await openInvoice((owner) =>
    createSentInvoice(owner, { currency: 'EUR', gbpExchangeRate: 0.85 }),
  );
  await press('Share PDF');
  expect(await readSharedPdf(phone)).toMatch(
    /VAT invoice · INV-0001.*€600\.00.*GB123456789.*£85\.00/,
  );
});

test('an incomplete draft says what it needs, and cannot be sent', async () => {
  await startBlankInvoice(await createFleetOwner(backend));
  await press('Save draft');
  expect(await screen.findByText(/Customer address · Your VAT number/)).toBeOnTheScreen();
  expect(screen.queryByText('Send invoice')).toBeNull();
});

test('a new invoice repeats the business details of the last one', async () => {
  const owner = await createFleetOwner(backend);
  await createSentInvoice(owner);
  await startBlankInvoice(owner);
  expect(screen.getByDisplayValue('GB123456789')).toBeOnTheScreen();
});

test('saving again after a lost response makes one invoice', async () => {
  const owner = await createFleetOwner(backend);
  const phone = await startBlankInvoice(owner);
  phone.proxy.getFault = () => 'dropResponse';
  await press('Save draft');
  await screen.findByText('No signal — try again');
  await phone.goOnline();
  await press('Save draft');
  await screen.findByText('Not sent');
  const rows = await backend.query('select total from invoices where fleet_id = $1', [
    owner.fleet.id,
  ]);
  expect(rows).toEqual([{ total: '4501.80' }]);
});

test('a line can be added to a draft, and another removed', async () => {
  await openInvoice(createDraftInvoice);
  await press('Edit draft');
  await press('Add a line');
  await fill('Line 2', 'Tolls');
  await fill('Unit price', '25');
  await press('Remove line 1');
  await press('Save draft');
  await screen.findByText('Not sent');
  expect(screen.getByLabelText('Total: £30.00')).toBeOnTheScreen();
});

test('a deleted draft leaves the list', async () => {
  await openInvoice(createDraftInvoice);
  await press('Delete draft');
  await press('Delete');
  expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
});

test('a paid invoice is no longer waiting for payment', async () => {
  await openInvoice(createSentInvoice);
  await press('Mark as paid');
  await press('Save');
  await screen.findByText(/^Paid \d/);
  await goBack();
  await goBack();
  expect(await screen.findByText('No unpaid invoices.')).toBeOnTheScreen();
});

test('paying an invoice settles the owner’s own job and claim', async () => {
  const closedAt = '2026-06-02T16:00:00.000Z';
  const job = buildJob({ rate: '500.00', currency: 'GBP', closedAt });
  const session = buildDetentionSession(job, {
    arriveAt: '2026-06-02T12:30:00.000Z',
    departAt: closedAt,
  });
  await openInvoice(async (owner) => {
    await owner.pushRecords('jobs', [job]);
    await owner.pushRecords('detentionSessions', [session]);
    const lines = Object.entries({ job, claim: session }).map(([kind, { id }]) => ({
      desc: kind,
      qty: 1,
      unit: '75.00',
      source: { kind, driverId: owner.id, recordId: id },
    }));
    await createSentInvoice(owner, { lines });
  });
  await press('Mark as paid');
  await pickDate('Paid on', '2026-07-01');
  await press('Save');
  const query =
    'select jobs.paid_on, claim_status from jobs join detention_sessions on job_id = jobs.id where job_id = $1';
  await waitFor(async () =>
    expect(await backend.query(query, [job.id])).toEqual([
      { paidOn: '2026-07-01', claimStatus: 'paid' },
    ]),
  );
});

test('the PDF of a voided invoice says so', async () => {
  const phone = await openInvoice(createSentInvoice);
  await press('Void invoice');
  await press('Void');
  await waitFor(() => expect(screen.queryByText('Mark as paid')).not.toBeOnTheScreen());
  await press('Share PDF');
  expect(await readSharedPdf(phone)).toContain('VOID. Do not pay.');
});

test('after Fleet expires, an invoice can be exported but not changed', async () => {
  const phone = await openInvoice(async (owner) => {
    await createSentInvoice(owner);
    await backend.query("update entitlements set expires_at = '2020-01-01' where user_id = $1", [
      owner.id,
    ]);
  });
  await press('Share CSV');
  expect((await findSharedItem(phone)).content).toContain('GBP,Haulage,1,500.00,500.00');
  expect(screen.queryByText('Mark as paid')).toBeNull();
});
