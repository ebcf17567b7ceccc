import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { strFromU8 } from 'fflate';
import { buildJob } from '../../dev/seed/jobRecords.js';
import { fill, findControl, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { NOW } from '../support/inspectionFixtures.js';
import { createDriver } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';
import { createLegalDriver } from '../support/roadside.js';
import { readZipEntries } from '../support/zip.js';

const backend = setUpFlowBackend();
const PIN = '2580';

/** Restores `driver` to a new phone, which then has the vault's files but no inspection's. */
async function restartWithoutSignal(driver) {
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  await phone.waitUntilSynced();
  phone.goOffline();
  await phone.restartApp();
  return phone;
}

async function shareWith(phone, buttonName) {
  const { sharedItems } = phone.adapters.sharing;
  await press(buttonName);
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return sharedItems[0];
}

describe('without signal', () => {
  test('a cold start leads through roadside mode to a PDF of every record, and no money', async () => {
    const driver = await createLegalDriver(backend, {
      report: { defects: { uk_tyres_wheel_fixing: {} } },
      dutySteps: 'drive 2, other 1',
    });
    await driver.pushRecords('jobs', [buildJob({ startedAt: NOW })]);
    const phone = await restartWithoutSignal(driver);
    await press('Roadside mode');
    const { fileName, document } = await shareWith(phone, 'Share PDF');
    const text = (await backend.readPdfText(document)).replace(/\s+/g, ' ');
    expect(fileName).toBe('Roadside-AB12-CDE-T900-2027-01-12.pdf');
    expect(text).toMatch(
      /Sam Okafor.*Pre-trip walkaround.*Cut in the sidewall.*15 Dec 2026 to 12 Jan 2027.*06:00 – 08:00.*Driving licence/,
    );
    expect(text).not.toMatch(/[£$€]/);
  });

  test('a document opens', async () => {
    await restartWithoutSignal(await createLegalDriver(backend));
    await press('Roadside mode');
    await press(/Driving licence/);
    expect(await screen.findByLabelText('Page 1')).toBeOnTheScreen();
  });

  test('a download that never answers does not block sharing', async () => {
    const phone = await restartWithoutSignal(await createLegalDriver(backend));
    phone.proxy.getFault = () => new Promise(noop);
    await press('Roadside mode');
    const { document } = await shareWith(phone, 'Share PDF');
    expect(document.html).toContain('1 picture or file not on the phone');
  });

  test('choosing a vault file shares a ZIP of the PDF and the file', async () => {
    const driver = await createLegalDriver(backend);
    const fileId = await driver.uploadFile(Buffer.from('%PDF'));
    const file = { fileId, name: 'adr.pdf', mimeType: 'application/pdf', byteCount: 4 };
    await driver.pushRecords('documents', [{ type: 'other', title: 'ADR card', pages: [], file }]);
    const phone = await restartWithoutSignal(driver);
    await press('Roadside mode');
    await press('Choose what to show');
    await press('ADR card');
    await press('Done');
    const entries = readZipEntries(await shareWith(phone, 'Share ZIP'));
    expect(Object.keys(entries)).toEqual([
      'Roadside-AB12-CDE-T900-2027-01-12.pdf',
      '1-ADR-card.pdf',
    ]);
    expect(strFromU8(entries['1-ADR-card.pdf'])).toBe('%PDF');
  });

  test('an export says what it could not fetch, and is complete once there is signal', async () => {
    const phone = await restartWithoutSignal(await createLegalDriver(backend));
    await press('Settings tab');
    await press('Export my data');
    await press('Create export');
    await screen.findByText('1 file could not be fetched');
    await phone.goOnline();
    await press('Export again');
    await screen.findByText('Your export is ready');
    const paths = Object.keys(readZipEntries(await shareWith(phone, 'Share ZIP')));
    expect(paths.filter((path) => !path.startsWith('records/'))).toEqual([
      expect.stringMatching(/^files\/inspections\/.+\.png$/),
      expect.stringMatching(/^files\/documents\/.+\.jpg$/),
    ]);
  });
});

test('with signal, the PDF includes pictures that were not on the phone', async () => {
  const phone = await launchSignedIn(backend, await createLegalDriver(backend), { now: NOW });
  await press('Roadside mode');
  const { document } = await shareWith(phone, 'Share PDF');
  expect(document.html).toContain('data:image/png;base64,iVBOR');
});

test('the US PDF counts corrected defects', async () => {
  const driver = await createDriver(backend, { region: 'US' });
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  await press('Roadside mode');
  const { document } = await shareWith(phone, 'Share PDF');
  expect(document.html).toContain('0 open, 0 corrected');
});

test('a logged entry is shown, and cannot be opened for editing', async () => {
  await launchSignedIn(backend, await createLegalDriver(backend), { now: NOW });
  await press('Roadside mode');
  await press('Today and the previous 28 days');
  await press('Tue 12 Jan');
  await screen.findByText('08:00 – now');
  expect(screen.queryAllByRole('button')).toEqual([]);
});

describe('the PIN lock', () => {
  async function launchLocked() {
    const driver = await createLegalDriver(backend);
    const phone = await launchSignedIn(backend, driver, { now: NOW });
    await press('Roadside mode');
    await press('Lock');
    await fill('PIN', PIN);
    await press('Lock');
    await screen.findByText('Locked');
    return { driver, phone };
  }

  async function submitUnlock(label, text) {
    await fill(label, text);
    await press('Unlock');
  }

  async function expectLocked() {
    await screen.findByText('Locked');
    expect(screen.queryByLabelText('Home tab', { includeHiddenElements: true })).toBeNull();
  }

  const expectUnlocked = async () => expect(await findControl('Home tab')).toBeOnTheScreen();

  test('holds against the back button', async () => {
    await launchLocked();
    await press(/Pre-trip walkaround/);
    await screen.findByText('Checklist');
    await goBack();
    await goBack();
    await expectLocked();
  });

  test('holds against a tapped notification for a tab or a screen', async () => {
    const { notifications } = (await launchLocked()).phone.adapters;
    for (const route of ['Hours', 'MoneyOwed'])
      await act(async () => notifications.tap({ data: { route } }));
    await expectLocked();
  });

  test('holds against a restart by a tapped notification', async () => {
    const { phone } = await launchLocked();
    await phone.killApp();
    phone.adapters.notifications.tap({ data: { route: 'MoneyOwed' } });
    await phone.launchApp('Locked');
    await expectLocked();
  });

  test('opens with the PIN, without signal', async () => {
    (await launchLocked()).phone.goOffline();
    await press('Unlock');
    await submitUnlock('PIN', PIN);
    await expectUnlocked();
  });

  test('opens from the header', async () => {
    await launchLocked();
    await press('Enter the PIN');
    await submitUnlock('PIN', PIN);
    await expectUnlocked();
  });

  test('refuses even the right PIN for a minute after five wrong ones, across a restart', async () => {
    const { phone } = await launchLocked();
    await press('Unlock');
    for (const pin of ['0000', '1111', '2222', '3333', '4444']) await submitUnlock('PIN', pin);
    await screen.findByText('Too many tries. Try again in 1 minute.');
    await phone.killApp();
    await phone.launchApp('Locked');
    await press('Unlock');
    await submitUnlock('PIN', PIN);
    await screen.findByText('Too many tries. Try again in 1 minute.');
    await phone.advanceMinutes(1);
    await submitUnlock('PIN', PIN);
    await expectUnlocked();
  });

  describe('with a forgotten PIN', () => {
    async function openPasswordForm() {
      const context = await launchLocked();
      await press('Unlock');
      await press('Forgot the PIN?');
      return context;
    }

    test('opens with the account password', async () => {
      const { driver } = await openPasswordForm();
      await submitUnlock('Password', driver.password);
      await expectUnlocked();
    });

    test('refuses a wrong password', async () => {
      await openPasswordForm();
      await submitUnlock('Password', 'not-the-password');
      expect(await screen.findByText('That is not your password.')).toBeOnTheScreen();
    });

    test('does not sign out without signal', async () => {
      (await openPasswordForm()).phone.goOffline();
      await press('Sign out to reset the password');
      expect(await screen.findByText('No signal — try again')).toBeOnTheScreen();
    });

    test('ends at the next sign-in, with the records in place', async () => {
      const { driver, phone } = await openPasswordForm();
      await press('Sign out to reset the password');
      await phone.signIn(driver);
      expect(await screen.findByText('Yes, by your records')).toBeOnTheScreen();
    });
  });
});
