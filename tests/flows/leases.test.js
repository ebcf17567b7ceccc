import { screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../dev/backend/apiUser.js';
import {
  getThread,
  postListing,
  postMessage,
  postRequest,
  publishListing,
  putAnswer,
} from '../../dev/backend/leases.js';
import { fill, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchSignedIn } from '../support/phone.js';
import { registerPushToken } from '../support/push.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

const NO_SIGNAL_TEXT = 'No signal — try again';

let user;
let otherUser;
let phone;

beforeEach(async () => {
  await backend.query('delete from lease_listings');
  user = await createUser(backend, { settings: { name: 'Gemma Whitlock' } });
  otherUser = await createUser(backend);
  phone = await launchSignedIn(backend, user);
});

const waitUntilAbsent = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

const dropResponses = (pathPattern) => {
  phone.proxy.getFault = ({ method, url }) =>
    method === 'POST' && pathPattern.test(url) ? 'dropResponse' : undefined;
};

async function openListing() {
  await press('Lease & Hire');
  await press('DAF XF 480');
}

describe('browsing', () => {
  test('a listing shows its photo, weekly price and verified badge', async () => {
    const photoIds = [await otherUser.uploadFile(Buffer.from('photo'))];
    await publishListing(backend, otherUser, { photoIds, verified: true });
    await openListing();
    expect(await screen.findByLabelText('Photo of DAF XF 480')).toBeOnTheScreen();
    expect(screen.getByText('£450 a week')).toBeOnTheScreen();
    expect(screen.getByText('Verified')).toBeOnTheScreen();
  });

  test('type and price filters combine', async () => {
    await publishListing(backend, otherUser);
    await publishListing(backend, otherUser, { kind: 'trailer', title: 'Flatbed' });
    await publishListing(backend, otherUser, {
      kind: 'trailer',
      title: 'Tanker',
      pricePerWeek: '1200',
    });
    await press('Lease & Hire');
    await press('Trailer');
    await press('Search and filter');
    await fill('Highest price', '1,000');
    await press('Show listings');
    await screen.findByText('Up to £1,000');
    expect(await screen.findByText('Flatbed')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Tanker|DAF/)).toHaveLength(0);
  });

  test('older listings load on a second page', async () => {
    for (let index = 0; index < 21; index += 1) {
      await publishListing(backend, otherUser, { title: `Truck ${index}` });
    }
    await press('Lease & Hire');
    expect(await screen.findByText('Truck 0')).toBeOnTheScreen();
  });

  test('without signal the list says so, and loads on reconnect', async () => {
    await publishListing(backend, otherUser);
    phone.goOffline();
    await press('Lease & Hire');
    await screen.findByText(NO_SIGNAL_TEXT);
    await phone.goOnline();
    expect(await screen.findByText('DAF XF 480')).toBeOnTheScreen();
  });

  test('with location denied a typed town finds its listings', async () => {
    await publishListing(backend, otherUser);
    await publishListing(backend, otherUser, { title: 'MAN TGX', town: 'Düsseldorf' });
    phone.adapters.location.result = { error: 'denied' };
    await press('Lease & Hire');
    await press('Search and filter');
    await fill('Make, model or town', 'dusseldorf');
    await press('Show listings');
    await screen.findByText('“dusseldorf”');
    expect(await screen.findByText('MAN TGX')).toBeOnTheScreen();
    expect(screen.queryByText('DAF XF 480')).toBeNull();
  });

  test('a report reaches the operator', async () => {
    await publishListing(backend, otherUser);
    await openListing();
    await press('Report this listing');
    await press('Looks like a scam');
    await press('Send report');
    await screen.findByText(/^You reported this listing/);
    expect(await backend.runAdmin('list-leases', 'reported')).toContain("reason: 'scam'");
  });
});

describe('own listings', () => {
  const listOwnListings = async () => (await user.http.get('/leases/own')).data.items;

  async function fillNewListing() {
    await press('Lease & Hire');
    await press('List your own');
    await press('Trailer');
    await fill('Title', 'SDC curtainsider');
    await fill('Price', '£115');
    await fill('Town', 'Daventry');
    await press('Take photo');
    await screen.findByLabelText('View photo 1');
  }

  test('a new listing and its photo reach other drivers after approval', async () => {
    await fillNewListing();
    await press('Send for approval');
    await screen.findByText('Awaiting approval');
    const [{ id, photoIds }] = await listOwnListings();
    await backend.runAdmin('approve-lease', id, '1');
    await phone.returnToForeground();
    expect(await screen.findByText('Live')).toBeOnTheScreen();
    expect((await otherUser.http.get(`/leases/${id}/photos/${photoIds[0]}`)).status).toBe(200);
  });

  test('a save whose response was lost keeps the form, and a retry adds no duplicate', async () => {
    await fillNewListing();
    dropResponses(/^\/leases$/);
    await press('Send for approval');
    await screen.findByText(NO_SIGNAL_TEXT);
    await phone.goOnline();
    await press('Send for approval');
    await screen.findByText('Awaiting approval');
    expect(await listOwnListings()).toMatchObject([{ pricePerWeek: '115.00' }]);
  });

  test('an edit takes a live listing out of the list until it is approved', async () => {
    await publishListing(backend, user, {
      photoIds: [await user.uploadFile(Buffer.from('photo'))],
    });
    await openListing();
    await press('Edit listing');
    await fill('Price', '425');
    await press('Send for approval');
    await screen.findByText('Awaiting approval');
    await goBack();
    expect(await screen.findByText('Nothing for hire yet')).toBeOnTheScreen();
  });

  test('the owner closes a listing after a confirmation', async () => {
    await publishListing(backend, user);
    await openListing();
    await press('Close listing');
    await press('Close listing');
    await screen.findByText('Closed');
    expect(await listOwnListings()).toMatchObject([{ state: 'closed' }]);
  });

  test('a refused listing shows the reason', async () => {
    const { id } = await postListing(user);
    await backend.runAdmin('refuse-lease', id, 'Add a photo of the truck.');
    await press('Lease & Hire');
    await press('My listings');
    await press('Not approved');
    expect(await screen.findByText('Add a photo of the truck.')).toBeOnTheScreen();
  });
});

describe('messages', () => {
  async function openReceivedRequest() {
    const conversationId = await postRequest(otherUser, await publishListing(backend, user));
    await press('Lease & Hire');
    await press('Messages (1)');
    await press('Sam Okafor');
    return conversationId;
  }

  const listBodies = async (conversationId) =>
    (await getThread(otherUser, conversationId)).items.map(({ body }) => body);

  test('a request becomes a thread when the owner accepts it', async () => {
    await publishListing(backend, otherUser);
    await openListing();
    await press('Message the owner');
    await fill('Message', 'Is it free in March?');
    await press('Send request');
    await screen.findByText(/^Request sent/);
    const [{ id }] = (await otherUser.http.get('/conversations')).data.items;
    await putAnswer(otherUser, id, 'accepted');
    await postMessage(otherUser, id, 'Yes, all month.');
    await phone.returnToForeground();
    expect(await screen.findByText('Yes, all month.')).toBeOnTheScreen();
  });

  test('the owner accepts a request and replies', async () => {
    const conversationId = await openReceivedRequest();
    await press('Accept');
    await fill('Message', 'Yes, from 8.');
    await press('Send');
    await screen.findByText('Yes, from 8.');
    expect(await listBodies(conversationId)).toEqual(['Yes, from 8.', 'Is it free from Monday?']);
  });

  test('earlier messages load on request', async () => {
    const conversationId = await postRequest(user, await publishListing(backend, otherUser));
    await putAnswer(otherUser, conversationId, 'accepted');
    for (let index = 0; index < 20; index += 1) {
      await postMessage(otherUser, conversationId, `Reply ${index}`);
    }
    await openListing();
    await press('Open conversation');
    await press('Earlier messages');
    expect(await screen.findByText('Is it free from Monday?')).toBeOnTheScreen();
  });

  test('a tap on the push for a request opens its conversation', async () => {
    const pushToken = await registerPushToken(user);
    await postRequest(otherUser, await publishListing(backend, user));
    const push = await waitUntil(
      async () => (await backend.call('pushServer.listMessages', pushToken))[0],
    );
    phone.adapters.notifications.tap(push);
    expect(await screen.findByText('Is it free from Monday?')).toBeOnTheScreen();
  });

  test('the owner declines a request', async () => {
    const conversationId = await openReceivedRequest();
    await press('Decline');
    await screen.findByText('You declined this request.');
    expect((await getThread(otherUser, conversationId)).conversation.state).toBe('declined');
  });

  test('a message whose response was lost stays typed, and a retry adds no duplicate', async () => {
    const conversationId = await openReceivedRequest();
    await press('Accept');
    await fill('Message', 'Yes');
    dropResponses(/\/messages$/);
    await press('Send');
    await screen.findByText(NO_SIGNAL_TEXT);
    await phone.goOnline();
    await press('Send');
    await screen.findByDisplayValue('');
    expect(await listBodies(conversationId)).toEqual(['Yes', 'Is it free from Monday?']);
  });

  test('a blocked sender can write no more', async () => {
    const conversationId = await openReceivedRequest();
    await press('Accept');
    await screen.findByLabelText('Send');
    await press('Block');
    await press('Block');
    await screen.findByText('You blocked Sam Okafor.');
    expect((await postMessage(otherUser, conversationId, 'Hello?')).status).toBe(403);
  });

  test('opening a thread clears its unread count', async () => {
    await openReceivedRequest();
    await screen.findByLabelText('Accept');
    await goBack();
    await goBack();
    await screen.findByText('List your own');
    await waitUntilAbsent('Messages (1)');
    expect(screen.getByLabelText('Messages')).toBeOnTheScreen();
  });
});
