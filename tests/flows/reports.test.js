import { screen } from '@testing-library/react-native';
import { readAsset } from '../../dev/assets/index.js';
import { fill, goBack, pickDate, press, selectOption } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { buildRepair, NOW, RIGID, TRACTOR, TRAILER } from '../support/inspectionFixtures.js';
import { createDriver, pushDraft, pushInspection, signForm } from '../support/inspections.js';
import { launchSignedIn } from '../support/phone.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = setUpFlowBackend();

async function openReports(driver) {
  const phone = await launchSignedIn(backend, driver, { now: NOW });
  await press('Reports tab');
  return phone;
}

async function openReport({ region, ...options }) {
  const driver = await createDriver(backend, { region });
  await pushInspection(driver, options);
  const phone = await openReports(driver);
  await press('Pre-trip · AB12 CDE + T900');
  return phone;
}

async function fillRepair() {
  await press('Record repair');
  await fill('What was done?', 'Fitted a new one');
  await fill('Who did it?', 'Lee Mason');
}

async function sharePdf(phone) {
  await press('Share PDF');
  const item = await waitUntil(() => phone.adapters.sharing.sharedItems[0]);
  const text = (await backend.readPdfText(item.document)).replace(/\s+/g, ' ');
  return { ...item, text };
}

const countImages = ({ html }, fileName) =>
  html.split(readAsset(fileName).toString('base64')).length - 1;

describe('filters', () => {
  beforeEach(async () => {
    const driver = await createDriver(backend, { vehicles: [TRACTOR, TRAILER, RIGID] });
    await pushInspection(driver);
    await pushInspection(driver, { at: '2026-02-03T07:00:00.000Z', vehicles: [RIGID] });
    const phone = await launchSignedIn(backend, driver, { now: NOW });
    // After a restart, the month of the older report is not loaded.
    await phone.restartApp();
    await press('Reports tab');
    await press('Filter');
  });

  const listReportTitles = () =>
    screen.getAllByText(/^Pre-trip · /).map(({ props }) => props.children);

  test('a vehicle filter keeps the reports that cover it', async () => {
    await selectOption('Vehicle', 'T900');
    await press('Show reports');
    expect(listReportTitles()).toEqual(['Pre-trip · AB12 CDE + T900']);
  });

  test('a date filter finds a report of an older month', async () => {
    await pickDate('From', '2026-02-03');
    await pickDate('To', '2026-02-03');
    await press('Show reports');
    await screen.findByText('3 Feb 2026, 07:00');
    expect(listReportTitles()).toEqual(['Pre-trip · RG70 XYZ']);
  });
});

test('each defect is rectified on its own', async () => {
  await openReport({ defects: { uk_horn: {}, uk_battery: {} } });
  await screen.findByText('2 open defects');
  await fillRepair();
  await signForm();
  expect(await screen.findByText('1 open defect')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Signature of Lee Mason')).toBeOnTheScreen();
});

test('going back from the signature keeps the typed repair', async () => {
  await openReport({ defects: { uk_horn: {} } });
  await fillRepair();
  await press('Sign');
  await screen.findByText('Lee Mason, sign below');
  await goBack();
  expect(await screen.findByDisplayValue('Fitted a new one')).toBeOnTheScreen();
  await goBack();
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deleting a report keeps its vehicle off the road', async () => {
  await openReport({ region: 'US', defects: { us_tires: {} } });
  await press('Delete report');
  await screen.findByText(/retention period is 3 months/);
  await press('Delete');
  await screen.findByText('No reports yet');
  await press('Home tab');
  expect(await screen.findByText('Off the road')).toBeOnTheScreen();
});

test('the UK PDF is A4 and holds what an examiner asks for', async () => {
  const phone = await openReport({
    position: { lat: 52.3702, lng: -1.2651 },
    defects: { uk_horn: { note: '<b>Silent</b> & loose' } },
  });
  const { fileName, document, text } = await sharePdf(phone);
  expect(fileName).toBe('Pre-trip-walkaround-AB12-CDE-T900-2027-01-12.pdf');
  expect(document.paperSize).toBe('A4');
  expect(countImages(document, 'tyre.jpg')).toBe(1);
  for (const expectedText of [
    'Tractor unit AB12 CDE',
    'Trailer T900',
    'Odometer 120,000 km',
    'Operator Okafor Transport',
    'Started 12 Jan 2027, 08:46',
    'Finished 12 Jan 2027, 09:00',
    'Position 52.37020, -1.26510',
    '27. Other equipment',
    '<b>Silent</b> & loose',
    'Reported to Workshop',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('the US PDF calls an open defect not corrected', async () => {
  const phone = await openReport({ region: 'US', defects: { us_tires: {} } });
  expect((await sharePdf(phone)).text).toContain('Not corrected yet');
});

test('the US PDF is Letter and carries all three signatures', async () => {
  const phone = await openReport({ region: 'US', defects: { us_tires: {} } });
  await fillRepair();
  await signForm();
  await press('Review repair');
  await fill('Next driver', 'Ana Ruiz');
  await signForm();
  const { document, text } = await sharePdf(phone);
  expect(document.paperSize).toBe('Letter');
  expect(countImages(document, 'signature.png')).toBe(3);
  expect(text).toMatch(/Reporting driver.*Sam Okafor.*Lee Mason.*Reviewing driver.*Ana Ruiz/);
});

test('a US pre-trip is signed only after the last repair is reviewed', async () => {
  const driver = await createDriver(backend, { region: 'US' });
  const { inspection, defects } = await pushInspection(driver, {
    kind: 'post',
    defects: { us_tires: {} },
  });
  await driver.pushRecords('repairs', [
    buildRepair({ defectId: defects[0].id, signatureFileId: inspection.signatureFileId }),
  ]);
  await pushDraft(driver);
  await launchSignedIn(backend, driver, { now: NOW });
  await press('Continue DVIR');
  await screen.findByText('Review the repair on AB12 CDE');
  expect(screen.getByLabelText('Sign')).toBeDisabled();
  await press('Repair to review');
  await signForm();
  await signForm();
  expect(await screen.findByText('Pre-trip DVIR')).toBeOnTheScreen();
});
