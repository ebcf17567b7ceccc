import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { createListingBody, postListing, publishListing } from '../../dev/backend/leases.js';
import { registerPushToken } from '../../tests/support/push.js';
import { setUpBackend } from '../../tests/support/serverBackend.js';
import { waitUntil } from '../../tests/support/waitUntil.js';

const backend = await setUpBackend();
const owner = await createUser(backend);
const viewer = await createUser(backend);

beforeEach(() => backend.query('delete from lease_listings'));

const getPage = async (filter) =>
  readBody(await viewer.http.get('/leases', { params: { region: 'UK_EU', ...filter } }));

const listTitles = async (filter) => (await getPage(filter)).items.map(({ title }) => title);

const getOwnListing = async ({ id }) => readBody(await owner.http.get(`/leases/${id}`)).listing;

const postReport = (user, { id }, note) =>
  user.http.post(`/leases/${id}/reports`, { reason: 'scam', note });

test('a new listing is pending and unverified, whatever the client sends', async () => {
  const { state, verified } = await postListing(owner, { state: 'live', verified: true });
  assert.deepEqual({ state, verified }, { state: 'pending', verified: false });
});

test('only its owner sees a pending listing', async () => {
  const { id } = await postListing(owner);
  assert.deepEqual(await listTitles(), []);
  assert.equal((await viewer.http.get(`/leases/${id}`)).status, 404);
  assert.equal(readBody(await viewer.http.get('/leases/own')).items.length, 0);
  assert.equal(readBody(await owner.http.get('/leases/own')).items.length, 1);
});

test('approve-lease publishes a listing without the badge, and tells the owner', async () => {
  const pushToken = await registerPushToken(owner);
  const { id } = await postListing(owner);
  await backend.runAdmin('approve-lease', id, '1');
  const [listing] = (await getPage()).items;
  assert.deepEqual([listing.id, listing.verified], [id, false]);
  const push = await waitUntil(() => backend.pushServer.listMessages(pushToken)[0]);
  assert.equal(push.title, 'Your listing is live');
});

test('approve-lease refuses a listing that was edited after the review', async () => {
  const { id } = await postListing(owner);
  await postListing(owner, { id, title: 'Unreviewed title' });
  await assert.rejects(backend.runAdmin('approve-lease', id, '1'), /not pending at revision 1/);
});

test('verify-lease sets the badge, and unverify-lease removes it', async () => {
  const listing = await publishListing(backend, owner);
  await backend.runAdmin('verify-lease', listing.id, '1');
  assert.equal((await getOwnListing(listing)).verified, true);
  await backend.runAdmin('unverify-lease', listing.id);
  assert.equal((await getOwnListing(listing)).verified, false);
});

test('refuse-lease closes a listing and gives the owner the reason', async () => {
  const listing = await publishListing(backend, owner);
  await backend.runAdmin('refuse-lease', listing.id, 'The photo shows another truck.');
  const { state, refusalReason } = await getOwnListing(listing);
  assert.deepEqual([state, refusalReason], ['closed', 'The photo shows another truck.']);
});

test('list-leases prints pending listings with control characters escaped', async () => {
  await postListing(owner, { title: 'Scania\u001b[2J' });
  await publishListing(backend, owner);
  const output = await backend.runAdmin('list-leases');
  assert.match(output, /title: 'Scania\\x1B\[2J'/);
  assert.match(output, /^1 pending$/m);
});

test('a reported listing is listed for the operator until its reports are dismissed', async () => {
  const listing = await publishListing(backend, owner);
  await postReport(viewer, listing, 'Asked for a deposit in gift cards');
  assert.match(await backend.runAdmin('list-leases', 'reported'), /deposit in gift cards/);
  await backend.runAdmin('dismiss-lease-reports', listing.id);
  assert.deepEqual(await backend.query('select from lease_reports'), []);
});

test('a user has one report on a listing', async () => {
  const listing = await publishListing(backend, owner);
  await postReport(viewer, listing, 'First');
  await postReport(viewer, listing, 'Second');
  assert.deepEqual(await backend.query('select note from lease_reports'), [{ note: 'Second' }]);
});

test('an edit of any field sends the listing back for approval without its badge', async () => {
  const edits = {
    kind: 'rigid',
    title: 'MAN TGX',
    pricePerWeek: '450.01',
    currency: 'EUR',
    region: 'US',
    town: 'Leeds',
    description: 'Tail lift',
    ownerName: 'Another firm',
    photoIds: [await owner.uploadFile(Buffer.from('photo'))],
  };
  for (const [field, value] of Object.entries(edits)) {
    const { id } = await publishListing(backend, owner, { verified: true });
    const listing = await postListing(owner, { id, [field]: value });
    assert.deepEqual([listing[field], listing.state, listing.verified], [value, 'pending', false]);
  }
});

test('a repeated post leaves an approved listing live', async () => {
  const { id } = await publishListing(backend, owner);
  assert.equal((await postListing(owner, { id })).state, 'live');
});

test('a closed listing is hidden, and needs approval when it is listed again', async () => {
  const { id } = await publishListing(backend, owner);
  await owner.http.post(`/leases/${id}/close`);
  assert.deepEqual(await listTitles(), []);
  assert.equal((await postListing(owner, { id })).state, 'pending');
});

test('another user can neither edit nor close a listing', async () => {
  const { id, title } = await publishListing(backend, owner);
  const body = createListingBody({ id, title: 'Changed' });
  assert.equal((await viewer.http.post('/leases', body)).status, 403);
  assert.equal((await viewer.http.post(`/leases/${id}/close`)).status, 403);
  assert.deepEqual(await listTitles(), [title]);
});

test('a price is read as people type it', async () => {
  for (const pricePerWeek of ['1,250.50', '£1 250.50', '1.250,50']) {
    assert.equal((await postListing(owner, { pricePerWeek })).pricePerWeek, '1250.50');
  }
});

test('an invalid field gets a 422 that names it', async () => {
  const photoId = await owner.uploadFile(Buffer.from('photo'));
  const invalidFields = [
    { pricePerWeek: '0' },
    { pricePerWeek: '-5' },
    { pricePerWeek: 'POA' },
    { title: '  ' },
    { kind: 'boat' },
    { photoIds: null },
    { photoIds: [photoId, photoId] },
    { photoIds: [await viewer.uploadFile(Buffer.from('private'))] },
  ];
  for (const fields of invalidFields) {
    const { status, data } = await owner.http.post('/leases', createListingBody(fields));
    assert.deepEqual([status, Object.keys(data.fieldErrors)], [422, Object.keys(fields)]);
  }
});

test('others get a photo only while its listing is live', async () => {
  const photoId = await owner.uploadFile(Buffer.from('photo'));
  const { id } = await publishListing(backend, owner, { photoIds: [photoId] });
  const path = `/leases/${id}/photos/${photoId}`;
  assert.equal(readBody(await viewer.http.get(path)), 'photo');
  await owner.http.post(`/leases/${id}/close`);
  assert.equal((await viewer.http.get(path)).status, 404);
});

test("a listing gives no access to its owner's other files", async () => {
  const fileId = await owner.uploadFile(Buffer.from('licence'));
  const { id } = await publishListing(backend, owner);
  assert.equal((await viewer.http.get(`/leases/${id}/photos/${fileId}`)).status, 404);
});

test('the daily clean-up keeps the photos of listings', async () => {
  const photoId = await owner.uploadFile(Buffer.from('photo'));
  await owner.uploadFile(Buffer.from('unreferenced'));
  await postListing(owner, { photoIds: [photoId] });
  await backend.query("update files set created_at = now() - interval '2 days'");
  await backend.runTask('removeUnreferencedFiles');
  assert.deepEqual(await backend.query('select id from files'), [{ id: photoId }]);
});

test('search ignores accents, letter case, punctuation and word order', async () => {
  await publishListing(backend, owner, { title: 'Krone tri-axle', town: 'Köln' });
  await publishListing(backend, owner, { title: 'Krone box', town: 'Leeds' });
  assert.deepEqual(await listTitles({ search: ' KOLN,  tri axle%' }), ['Krone tri-axle']);
});

test('a listing that is published between two pages repeats nothing', async () => {
  for (let index = 0; index < 21; index += 1) {
    await publishListing(backend, owner, { title: `Truck ${index}` });
  }
  const { nextCursor } = await getPage();
  await publishListing(backend, owner);
  assert.deepEqual(await listTitles({ cursor: nextCursor }), ['Truck 0']);
});

test('the pages of any filter hold exactly the matching listings, newest first', async () => {
  const kind = fc.constantFrom('tractor', 'trailer');
  const currency = fc.constantFrom('GBP', 'EUR');
  const region = fc.constantFrom('UK_EU', 'UK_EU', 'US');
  const price = fc.constantFrom('90.00', '450.00', '1200.00');
  const fieldsArbitrary = fc.record({
    kind,
    currency,
    region,
    pricePerWeek: price,
    verified: fc.boolean(),
  });
  const listings = [];
  for (const fields of fc.sample(fieldsArbitrary, { seed: 14, numRuns: 60 })) {
    const listing = { ...fields, id: randomUUID() };
    await publishListing(backend, owner, listing);
    listings.unshift(listing);
  }

  const filterArbitrary = fc.record(
    { region, currency, kind, maxPricePerWeek: price, verifiedOnly: fc.boolean() },
    { requiredKeys: ['region', 'currency'] },
  );
  const isMatch = (listing, filter) =>
    listing.region === filter.region &&
    (!filter.kind || listing.kind === filter.kind) &&
    (!filter.verifiedOnly || listing.verified) &&
    (!filter.maxPricePerWeek ||
      (listing.currency === filter.currency &&
        Number(listing.pricePerWeek) <= Number(filter.maxPricePerWeek)));
  const property = fc.asyncProperty(filterArbitrary, async (filter) => {
    const actualIds = [];
    let cursor;
    do {
      const page = await getPage({ ...filter, cursor });
      actualIds.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    const expectedIds = listings.filter((listing) => isMatch(listing, filter)).map(({ id }) => id);
    assert.deepEqual(actualIds, expectedIds);
  });
  const examples = [[{ region: 'UK_EU' }]];
  await fc.assert(property, { seed: 14, numRuns: 40, examples });
});

test('no value of a listing field or a filter causes a server error', async () => {
  const filterNames = ['search', 'maxPricePerWeek', 'verifiedOnly', 'cursor'];
  const names = [...Object.keys(createListingBody()), 'description', 'photoIds', ...filterNames];
  const property = fc.asyncProperty(
    fc.constantFrom(...names),
    fc.jsonValue({ maxDepth: 2 }),
    async (name, value) => {
      const body = createListingBody({ [name]: value });
      assert.ok((await owner.http.post('/leases', body)).status < 500);
      assert.ok((await owner.http.get('/leases', { params: body })).status < 500);
    },
  );
  await fc.assert(property, { seed: 14, numRuns: 150 });
});
