// What the operating system does to the app: ending it, reinstalling it and showing the keyboard.
import { screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { scrollToFocusedInput } from '../../mobile/components/ui/FieldScrollView.js';
import { findControl, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { launchDriver, NOW } from '../support/jobs.js';

const backend = setUpFlowBackend();
const job = buildJob({ startedAt: NOW });

describe('a photo taken while Android killed the app', () => {
  async function killAppDuringPhoto(phone) {
    const takePhoto = jest.spyOn(phone.adapters.camera, 'takePhoto');
    takePhoto.mockReturnValue(new Promise(() => {}));
    await press('Take photo');
    await waitFor(() => expect(takePhoto).toHaveBeenCalled());
    phone.adapters.camera.hasPendingPhoto = true;
    await phone.restartApp();
  }

  const expectPhotoCount = (user, collectionName, field, count) =>
    waitFor(async () =>
      expect((await user.pullRecords(collectionName))[0][field]).toHaveLength(count),
    );

  test('joins its job', async () => {
    const { user, phone } = await launchDriver(backend, { jobs: [job] });
    await press('Dallas, TX to Tulsa, OK');
    await press('Delivery note');
    await killAppDuringPhoto(phone);
    await expectPhotoCount(user, 'jobs', 'deliveryNotePhotos', 1);
  });

  test('joins its detention session', async () => {
    const detentionSessions = [buildDetentionSession(job, { arriveAt: NOW })];
    const options = { tier: 'pro', jobs: [job], detentionSessions };
    const { user, phone } = await launchDriver(backend, options);
    await press(/Waiting at/);
    await killAppDuringPhoto(phone);
    await expectPhotoCount(user, 'detentionSessions', 'photos', 1);
  });

  test('joins its saved document', async () => {
    const { user, phone } = await launchDriver(backend);
    for (const name of ['Vault', 'Add document', 'Take photo']) await press(name);
    await findControl('View photo 1');
    await selectOption('Type', /^Other/);
    for (const name of ['Save', /^Other/, /^Edit/]) await press(name);
    await killAppDuringPhoto(phone);
    await expectPhotoCount(user, 'documents', 'pages', 2);
  });

  test('is reported as lost if its form was never saved', async () => {
    const { phone } = await launchDriver(backend);
    await press('Vault');
    await press('Add document');
    await killAppDuringPhoto(phone);
    expect(await screen.findByText(/Your last photo was not saved/)).toBeOnTheScreen();
  });
});

test('a reinstalled app starts signed out, although iOS kept its token', async () => {
  const { phone } = await launchDriver(backend);
  await phone.killApp();
  phone.adapters.storage.values.clear();
  await phone.launchApp();
  expect(await findControl('Sign in')).toBeOnTheScreen();
  await waitFor(() => expect(phone.adapters.secureStore.values.size).toBe(0));
});

test('the paywall links to the terms of a build that has them', async () => {
  const { phone } = await launchDriver(backend, { tier: 'pro' });
  phone.adapters.termsUrl = 'https://example.com/terms';
  await press('Settings tab');
  await press(/^Pro plan/);
  await press('Terms of use');
  expect(phone.adapters.links.openedUrls).toEqual(['https://example.com/terms']);
});

describe('a scroll view that the keyboard has shortened to 300 points', () => {
  function listScrolls({ inputBottom, holdsInput = true }) {
    const input = { getBoundingClientRect: () => ({ bottom: inputBottom }) };
    const content = { contains: () => holdsInput, getBoundingClientRect: () => ({ top: 50 }) };
    const scrollView = {
      getInnerViewRef: () => content,
      getBoundingClientRect: () => ({ bottom: 400, height: 300 }),
      scrollTo: jest.fn(),
    };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);
    scrollToFocusedInput(scrollView);
    return scrollView.scrollTo.mock.calls.flat();
  }

  test('scrolls a hidden input into view, with room for its error', () => {
    expect(listScrolls({ inputBottom: 600 })).toEqual([{ y: 282 }]);
  });

  test('stays still when the input is visible', () => {
    expect(listScrolls({ inputBottom: 300 })).toEqual([]);
  });

  test('stays still when the input is in a footer or a dialog', () => {
    expect(listScrolls({ inputBottom: 600, holdsInput: false })).toEqual([]);
  });
});
