import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countDaysBetween } from '@haulworthy/domain';
import { range, sortBy } from 'es-toolkit';
import { readBody } from '../../dev/backend/apiUser.js';
import { createFleetOwner } from '../../dev/backend/fleets.js';
import {
  buildInvoice,
  createDraftInvoice,
  createSentInvoice,
} from '../../dev/seed/invoiceRecords.js';
import { getBody } from '../../tests/support/fleet.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';

const PAYMENT = { paidOn: '2026-01-05' };

const backend = await setUpBackend();
const owner = await createFleetOwner(backend);

const listNumbers = (invoices) => invoices.map(({ number }) => number);

test('the server computes the totals, whatever the client sends', async () => {
  const lines = [{ desc: 'Mileage', qty: '142', unit: '2.1275' }];
  const invoice = await createDraftInvoice(owner, { lines, total: '1.00', netTotal: '1.00' });
  assert.deepEqual(
    [invoice.netTotal, invoice.taxTotal, invoice.total],
    ['302.11', '60.42', '362.53'],
  );
});

test('concurrent and repeated requests leave no gap and no repeat in the numbers', async () => {
  const newOwner = await createFleetOwner(backend);
  const drafts = range(15).map(() => buildInvoice());
  const repeatedDrafts = [...drafts, ...drafts];
  await Promise.all(repeatedDrafts.map((draft) => createDraftInvoice(newOwner, draft)));
  const responses = await Promise.all(
    repeatedDrafts.map(({ id }) => newOwner.http.post(`/invoices/${id}/send`)),
  );
  const invoices = responses.map((response) => readBody(response).invoice);
  assert.deepEqual(
    listNumbers(sortBy(invoices, ['number'])),
    range(1, 16).flatMap((number) => [number, number]),
  );
});

test('a deleted draft and a refused send use no number, and a void invoice keeps its own', async () => {
  const newOwner = await createFleetOwner(backend);
  const { http } = newOwner;
  readBody(await http.delete(`/invoices/${(await createDraftInvoice(newOwner)).id}`));
  await assert.rejects(createSentInvoice(newOwner, { supplierAddress: '' }), /422/);
  readBody(await http.post(`/invoices/${(await createSentInvoice(newOwner)).id}/void`));
  await createSentInvoice(newOwner);
  assert.deepEqual(listNumbers((await getBody(newOwner, '/invoices/export')).invoices), [1, 2]);
});

test('sending sets the due date from the terms', async () => {
  const { issuedOn, dueOn } = await createSentInvoice(owner, { termsDays: 45 });
  assert.equal(countDaysBetween(issuedOn, dueOn), 45);
});

test('a sent invoice can be neither edited nor deleted', async () => {
  const invoice = await createSentInvoice(owner);
  const path = `/invoices/${invoice.id}`;
  assert.equal((await owner.http.post('/invoices', { ...invoice, taxPct: 5 })).status, 409);
  assert.equal((await owner.http.delete(path)).status, 409);
  assert.deepEqual((await getBody(owner, path)).invoice, invoice);
});

test('a draft cannot be paid', async () => {
  const { id } = await createDraftInvoice(owner);
  assert.equal((await owner.http.post(`/invoices/${id}/pay`, PAYMENT)).status, 409);
});

test('of a concurrent payment and void, exactly one applies', async () => {
  const { id } = await createSentInvoice(owner);
  const responses = await Promise.all(
    ['pay', 'void'].map((action) => owner.http.post(`/invoices/${id}/${action}`, PAYMENT)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a payment cannot be dated in the future', async () => {
  const { id } = await createSentInvoice(owner);
  assert.equal(
    (await owner.http.post(`/invoices/${id}/pay`, { paidOn: '2999-01-01' })).status,
    422,
  );
});

test('unpaid totals count only sent invoices, and keep currencies apart', async () => {
  const newOwner = await createFleetOwner(backend);
  await createDraftInvoice(newOwner);
  for (const currency of ['GBP', 'GBP', 'EUR']) {
    await createSentInvoice(newOwner, { currency, gbpExchangeRate: 0.85 });
  }
  const { totals } = await getBody(newOwner, '/invoices/unpaid-totals');
  assert.deepEqual(
    totals.map(({ currency, amount }) => `${currency} ${amount}`),
    ['EUR 600.00', 'GBP 1200.00'],
  );
});

test('an invoice is found by its customer, reference or number', async () => {
  const { number } = await createSentInvoice(owner, {
    customerName: '100% Oak',
    reference: 'L-77',
  });
  for (const search of ['% oak', 'l-77', `inv-00${number}`]) {
    assert.deepEqual(listNumbers((await getBody(owner, '/invoices', { search })).items), [number]);
  }
});

test('another fleet’s owner cannot reach an invoice through its id', async () => {
  const invoice = await createDraftInvoice(owner);
  const path = `/invoices/${invoice.id}`;
  const otherOwner = await createFleetOwner(backend);
  assert.equal((await otherOwner.http.get(path)).status, 404);
  await createSentInvoice(otherOwner, { id: invoice.id, customerName: 'Other' });
  assert.deepEqual((await getBody(owner, path)).invoice, invoice);
});

test('after expiry, invoices can be exported but not written', async () => {
  const expiredOwner = await createFleetOwner(backend);
  await createSentInvoice(expiredOwner);
  await backend.query('update entitlements set expires_at = now() where user_id = $1', [
    expiredOwner.id,
  ]);
  assert.equal((await getBody(expiredOwner, '/invoices/export')).invoices.length, 1);
  await assert.rejects(createDraftInvoice(expiredOwner), /403/);
});

for (const lines of [
  [],
  'text',
  [null],
  [{ desc: 'A', qty: 0, unit: '1' }],
  [{ desc: 'A', qty: 1, unit: '-1' }],
]) {
  test(`the lines ${JSON.stringify(lines)} are refused`, () =>
    assert.rejects(createDraftInvoice(owner, { lines }), /422/));
}
