// One fleet with a user in every role. Its member and its owner have used every feature.
import { randomBytes, randomUUID } from 'node:crypto';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { SAMPLE_CARRIER_DOT_NUMBER } from '../../dev/backend/fmcsa/firms.js';
import {
  postListing,
  postMessage,
  postRequest,
  publishListing,
  putAnswer,
} from '../../dev/backend/leases.js';
import { importExamplePlaces } from '../../dev/backend/places.js';
import { createFakeReceipt } from '../../dev/fakes/billing.js';
import { createSentInvoice } from '../../dev/seed/invoiceRecords.js';
import { insertMembership } from '../../server/repositories/fleetMemberships.js';
import {
  getDriverPath,
  MEMBERSHIP_AGE_HOURS,
  pushRepair,
  readInvitationCode,
  subtractHours,
} from '../support/fleet.js';
import { TRACTOR } from '../support/inspectionFixtures.js';
import { createPlace } from '../support/places.js';
import { registerPushToken } from '../support/push.js';
import { setUpBackend } from '../support/serverBackend.js';
import { POSITION, pushSampleRecords } from './sampleRecords.js';

export const CORRECTED_RATE = '8642.97';
export const CARRIER_WATCH = { number: SAMPLE_CARRIER_DOT_NUMBER, alertsOn: true };
export const STOP_REPORT = { kind: 'parking', value: 'full', ...POSITION };

export async function setUpScenarioBackend() {
  const backend = await setUpBackend();
  // A station keeps one report, so the member and the owner each need their own.
  await importExamplePlaces(backend, [
    createPlace('fuel', 'West Pumps', { eastKm: -5 }),
    createPlace('fuel', 'East Pumps', { eastKm: 5 }),
  ]);
  const stations = await backend.query('select id from pois');
  const pumpPrices = stations.map(({ id }) => ({ placeId: id, currency: 'GBP', price: '1.459' }));
  return { ...backend, pumpPrices };
}

export const buildReceipt = () =>
  createFakeReceipt({
    subscriptionId: randomUUID(),
    tier: 'pro',
    period: 'month',
    expiresAt: subtractHours(-24),
  });

/** Everything that the user writes is one of their `texts`, which all start with their `marker`. */
export async function createMarkedUser(backend, tier) {
  const marker = `u${randomBytes(6).toString('hex')}`;
  const kinds = ['name', 'personal', 'work', 'defect', 'message', 'public'];
  const texts = Object.fromEntries(kinds.map((kind) => [kind, marker + kind]));
  const user = await createUser(backend, { tier, settings: { name: texts.name } });
  const [vehicle] = await user.pushRecords('vehicles', [{ ...TRACTOR, id: randomUUID() }]);
  return { ...user, marker, texts, vehicle, pushToken: await registerPushToken(user) };
}

async function createOwner(backend) {
  const owner = await createMarkedUser(backend, 'fleet');
  const { fleet } = readBody(await owner.http.post('/fleets', { name: owner.texts.public }));
  return { ...owner, fleet, records: await pushSampleRecords(owner, { ...owner, ageHours: 30 }) };
}

/** Stores records dated outside the user's membership, all with their personal text. */
function pushUnsharedRecords(user, vehicle, ageHours) {
  const { personal } = user.texts;
  const texts = { personal, work: personal, defect: personal };
  return pushSampleRecords(user, { texts, vehicle, ageHours });
}

async function createDriver(backend, owner) {
  const user = await createMarkedUser(backend);
  const { texts } = user;
  const { vehicle } = owner;
  const earlierRecords = await pushUnsharedRecords(user, vehicle, MEMBERSHIP_AGE_HOURS + 4);
  const startedAt = subtractHours(MEMBERSHIP_AGE_HOURS);
  // An open defect of the user's own vehicle, which a fast clock dated inside the membership.
  await user.pushRecords('defects', [
    {
      ...earlierRecords.defects,
      id: randomUUID(),
      vehicleId: user.vehicle.id,
      reporterName: texts.defect,
      at: startedAt,
    },
  ]);
  const membership = await insertMembership(backend.dependencies.pool, {
    fleetId: owner.fleet.id,
    userId: user.id,
    startedAt,
  });
  const driver = { ...user, membershipId: membership.id };
  const records = await pushSampleRecords(user, { texts, vehicle, ageHours: 20 });
  const privateFields = { ref: texts.personal, pickup: texts.personal, isPrivate: true };
  const [privateJob] = await user.pushRecords('jobs', [
    { ...records.jobs, id: randomUUID(), ...privateFields },
  ]);
  await user.pushRecords('defects', [{ ...records.defects, id: randomUUID() }]);
  await pushRepair(user, owner.records.defects, { repairerName: texts.defect });

  const [{ id }] = await user.pushRecords('inspections', [
    { ...records.inspections, id: randomUUID() },
  ]);
  await user.sync([{ collection: 'inspections', id, updatedAt: subtractHours(0), deleted: true }]);

  const vehicleLink = { vehicleId: user.vehicle.id, fleetVehicleId: vehicle.id };
  readBody(await user.http.post('/membership/vehicle-links', vehicleLink));
  const correctionPath = getDriverPath(driver, `/jobs/${records.jobs.id}/correction`);
  readBody(await owner.http.put(correctionPath, { rate: CORRECTED_RATE }));
  const source = { kind: 'job', driverId: user.id, recordId: records.jobs.id };
  const invoice = await createSentInvoice(owner, {
    customerName: owner.texts.personal,
    lines: [{ desc: 'Haulage', qty: 1, unit: CORRECTED_RATE, source }],
  });
  await backend.runTask('refreshDriverSummary', { membershipId: driver.membershipId });
  return { ...driver, records, earlierRecords, privateJob, vehicleLink, invoice };
}

async function createFormerDriver(backend, owner) {
  const driver = await createDriver(backend, owner);
  readBody(await driver.http.delete('/membership'));
  await driver.pushRecords('jobs', [{ ...driver.records.jobs, ref: driver.texts.personal }]);
  return { ...driver, laterRecords: await pushUnsharedRecords(driver, owner.vehicle, -1) };
}

/** Returns `{ id, code }`. */
export async function sendInvitation(backend, owner, email) {
  readBody(await owner.http.post('/fleet/invitations', { emails: email }));
  const [{ id }] = await backend.query('select id from fleet_invitations where email = $1', [
    email,
  ]);
  return { id, code: await readInvitationCode(backend.mailServer.listMessages, email) };
}

export const postStopReport = async (user, fields) =>
  readBody(await user.http.post('/stop-reports', { ...STOP_REPORT, ...fields })).report;

async function addMarketplaceData(backend, user, peer) {
  const { texts, http } = user;
  const uploadPhoto = async (text) => [await user.uploadFile(Buffer.from(text))];
  const listing = await publishListing(backend, user, {
    title: texts.public,
    ownerName: texts.public,
    photoIds: await uploadPhoto(texts.public),
  });
  const pendingListing = await postListing(user, {
    title: texts.personal,
    photoIds: await uploadPhoto(texts.personal),
  });
  const conversationId = await postRequest(peer, listing);
  readBody(await putAnswer(user, conversationId, 'accepted'));
  readBody(await postMessage(user, conversationId, texts.message));

  const blockedUser = await createUser(backend);
  const reportedListing = await publishListing(backend, blockedUser);
  const requestId = await postRequest(user, reportedListing, { requesterName: texts.message });
  const report = { reason: 'scam', note: texts.personal };
  readBody(await http.post(`/leases/${reportedListing.id}/reports`, report));
  readBody(await http.put(`/conversations/${requestId}/block`, { isBlocked: true }));
  return { listing, pendingListing, conversationId, blockedUser };
}

/** Uses the features whose data only the server has. `peer` is the other party. */
async function addServerData(backend, user, { peer, siteIndex }) {
  const { http, email } = user;
  readBody(await http.post('/entitlements', { receipt: buildReceipt() }));
  readBody(await http.put('/carrier-watch', CARRIER_WATCH));
  readBody(await http.post('/fuel-prices', backend.pumpPrices[siteIndex]));
  readBody(await http.post('/auth/login', { email, password: user.password }));
  await backend.runTask('sendResetCode', { userId: user.id });
  await postStopReport(user);
  const peerReport = await postStopReport(peer, { lat: POSITION.lat + siteIndex / 10 });
  readBody(await http.put(`/stop-reports/${peerReport.id}/vote`, { vote: 'confirm' }));
  return { ...user, ...(await addMarketplaceData(backend, user, peer)) };
}

async function raiseCarrierAlerts(backend) {
  for (const safetyRating of ['C', 'S']) {
    backend.fmcsaServer.putFirm({ dotNumber: SAMPLE_CARRIER_DOT_NUMBER, safetyRating });
    await backend.runTask('checkWatchedCarriers');
  }
}

/** The invited driver is also the other party of the member's and the owner's conversations. */
export async function createScenario(backend) {
  const [owner, otherOwner, stranger, invited] = await Promise.all([
    createOwner(backend),
    createOwner(backend),
    createMarkedUser(backend),
    createMarkedUser(backend),
  ]);
  const [member, formerMember, invitation] = await Promise.all([
    createDriver(backend, owner),
    createFormerDriver(backend, owner),
    sendInvitation(backend, owner, invited.email),
  ]);
  readBody(await owner.http.put('/lane-rates/sharing'));
  const users = {
    stranger,
    invited,
    formerMember,
    otherOwner,
    owner: await addServerData(backend, owner, { peer: invited, siteIndex: 0 }),
    member: await addServerData(backend, member, { peer: invited, siteIndex: 1 }),
  };
  await raiseCarrierAlerts(backend);
  return { ...users, users, backend, invitation };
}
