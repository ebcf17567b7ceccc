import { DAY_MS, toInstant } from '@haulworthy/domain';
import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };

async function passAllItems({ page }) {
  const buttons = page.getByLabel(/: OK$/);
  await buttons.first().waitFor();
  for (const button of await buttons.all()) await button.click();
}

async function signForm({ press, capture }, name) {
  await press('Draw signature');
  await capture(name);
  await press('Sign and save');
}

async function captureVehicles({ press, goBack, capture }) {
  await capture('vehicles-home');
  await press('Hand back');
  await capture('vehicles-hand-back');
  await press('Close');
  await press('Vehicles');
  await capture('vehicles-list');
  await press('Add vehicle');
  await capture('vehicles-form', FULL_HEIGHT);
  await goBack();
  await press('C412907');
  await capture('vehicles-detail', FULL_HEIGHT);
  await goBack();
  await goBack();
}

async function captureSwap({ press, fill, goBack, capture }) {
  await press('Swap');
  await fill('Trailer number', 'C518220');
  await fill('Travelling height', '4.5');
  await capture('vehicles-swap');
  await press('Swap');
  await capture('vehicles-swapped');
  await press('Check trailer');
  await capture('inspection-trailer-only');
  await goBack();
}

async function captureRectifiedReport({ page, press, capture, capturePdf }, name) {
  const badge = page.getByText(/1 defect (rectified|corrected)/).first();
  await page
    .getByText(/^Pre-trip · /)
    .nth(2)
    .scrollIntoViewIfNeeded();
  await badge.click();
  await capture(name, FULL_HEIGHT);
  await press('Share PDF');
  await capturePdf(`${name}-pdf`);
}

async function captureReports(phone) {
  const { press, goBack, capture } = phone;
  await press('Reports tab');
  await capture('reports');
  await press('Filter');
  await capture('reports-filter');
  await press('Show reports');
  await press('C412907');
  await capture('defects-open');
  await press('Lights and indicators');
  await capture('defect');
  await press('Record repair');
  await capture('defect-repair', FULL_HEIGHT);
  await goBack();
  await goBack();
  await goBack();
  await captureRectifiedReport(phone, 'report-uk');
  await press('Delete report');
  await capture('report-delete');
  await press('Cancel');
  await goBack();
}

async function captureInspection(phone) {
  const { press, fill, goBack, waitForText, capture } = phone;
  await press('Start walkaround');
  await capture('inspection-start');
  await press('Change');
  await capture('inspection-vehicles');
  await passAllItems(phone);
  await capture('inspection-items');
  await press('Tyres and wheel fixing: Defect');
  await press('KX73 HVD');
  await fill('What is wrong?', 'Bulge in the nearside steer tyre.');
  await press('Take photo');
  await press('Not safe to drive');
  await capture('inspection-defect');
  await fill('Odometer', '23000');
  await press('Colin Prentice');
  await capture('inspection-details');
  await press('Sign');
  await capture('inspection-odometer');
  await press('Keep this reading');
  await signForm(phone, 'inspection-signature');
  await waitForText('Share PDF');
  await capture('report-signed');
  await goBack();
  await press('Home tab');
  await capture('vehicles-home-off-road', FULL_HEIGHT);
}

async function captureFaultCodes({ press, goBack, capture }) {
  await press('Start DVIR');
  await capture('inspection-fault-codes');
  await press(/ as a defect$/);
  await press('Safe to drive');
  await capture('inspection-other-defect');
  await goBack();
}

async function captureExpiredDraft({ page, press, capture }) {
  await page.evaluate(
    (now) => window.previewAdapters.clock.setNow(now),
    toInstant(Date.now() + DAY_MS),
  );
  await press('Unfinished DVIR');
  await capture('inspection-expired');
}

async function captureFirstDvir(phone) {
  const { press, fill, capture } = phone;
  await capture('vehicles-home-empty');
  await press('Reports tab');
  await capture('reports-empty');
  await press('Start DVIR');
  await capture('inspection-no-vehicle');
  await press('Add vehicle');
  await fill('Plate or unit number', '4471');
  await fill('Overall height', '13 ft 6');
  await press('Save');
  await passAllItems(phone);
  await press('Tires: Defect');
  await fill('What is wrong?', 'Nail in the left steer tire.');
  await press('Library');
  await press('Not safe to drive');
  await fill('Odometer', '301877');
  await fill('Your name', 'Ana Ruiz');
  await fill('Carrier', 'Ruiz Freight');
  await fill('Defects reported to', 'Ana Ruiz');
  await press('Sign');
  await signForm(phone, 'inspection-signature-us');
  await press('Record repair');
  await fill('What was done?', 'Mounted a new tire.');
  await fill('Who did it?', 'Ray Kowalski');
  await press('Sign');
  await signForm(phone, 'defect-repair-signature');
  await press('Review repair');
  await capture('defect-review', FULL_HEIGHT);
}

export async function runScenario({ openPhone, backend, ukDriver, usDriver }) {
  // Offline edits leave the seed unchanged for the other scenarios.
  const disconnectPhone = ({ page }) => page.route(`${backend.url}/**`, (route) => route.abort());

  const ukPhone = await openPhone();
  await ukPhone.signIn(ukDriver);
  await captureVehicles(ukPhone);
  await captureReports(ukPhone);
  await disconnectPhone(ukPhone);
  await captureInspection(ukPhone);
  await captureSwap(ukPhone);

  const usPhone = await openPhone();
  await usPhone.signIn(usDriver);
  await usPhone.press('Reports tab');
  await captureRectifiedReport(usPhone, 'report-us');
  await usPhone.goBack();
  await disconnectPhone(usPhone);
  await captureFaultCodes(usPhone);
  await captureExpiredDraft(usPhone);

  const newPhone = await openPhone();
  await newPhone.signIn(await createUser(backend, { region: 'US' }));
  await captureFirstDvir(newPhone);
}
