import { MINUTE_MS, toInstant } from '@haulworthy/domain';
import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };

async function captureCalculator({ press, fill, goBack, waitForText, capture }) {
  await press('Load Calculator');
  await capture('calculator-empty');
  const inputs = {
    Rate: '2,000',
    Loaded: '500',
    Deadhead: '100',
    Consumption: '6.5',
    'Fuel price': '4.00',
    Tolls: '50',
  };
  for (const [label, text] of Object.entries(inputs)) await fill(label, text);
  await press('Units');
  await capture('calculator-units');
  await press('Done');
  await press('Running costs');
  await fill('Fixed costs a month', '4200');
  await fill('Distance a month', '9000');
  await fill('Maintenance and tires', '0.21');
  await fill('Dispatch or factoring', '3');
  await capture('calculator-running-costs');
  await press('Save');
  await capture('calculator', FULL_HEIGHT);
  await press('Save to job');
  await capture('calculator-save');
  await press('New job');
  await fill('Pickup', 'Fort Worth, TX');
  await fill('Drop', 'Kansas City, MO');
  await press('Add drop appointment');
  await capture('job-new', FULL_HEIGHT);
  await press('Save as planned');
  await capture('job-planned');
  await press('Cancel job');
  await capture('job-cancel');
  await press('Close');
  await press('Delete job');
  await press('Delete');
  await waitForText('Where the money goes');
  await goBack();
}

async function captureDetention({ page, press, goBack, capture, capturePdf }, now) {
  const setElapsedMinutes = (minutes) =>
    page.evaluate(
      (instant) => window.previewAdapters.clock.setNow(instant),
      toInstant(Date.parse(now) + minutes * MINUTE_MS),
    );
  await press('Start detention');
  await setElapsedMinutes(95);
  await page.getByText('1:35:00').scrollIntoViewIfNeeded();
  await capture('job-card');
  await press('1:35:00');
  await press('Notify the broker');
  await capture('detention-notice');
  await goBack();
  await press('Edit terms');
  await capture('detention-terms');
  await goBack();
  await press('Take photo');
  await capture('detention-running', FULL_HEIGHT);
  await setElapsedMinutes(360);
  await press('Stop detention');
  await press('Correct the stop time');
  await capture('detention-correction');
  await press('Close');
  await capture('detention-claim', FULL_HEIGHT);
  await press('Share claim PDF');
  await capturePdf('detention-claim-pdf');
  await press('Mark as sent');
  await goBack();
  await press('Detention');
  await capture('detention');
  await goBack();
}

async function captureJobs({ press, goBack, capture }) {
  await press('Jobs tab');
  await capture('jobs');
  await press('History and totals');
  await press('Month');
  await press('Previous month');
  await capture('job-history');
  await goBack();
  await press(/owed to you/);
  await capture('job-money-owed');
  await goBack();
  await press('Active');
  await capture('job-active', FULL_HEIGHT);
  await press('Rate confirmation');
  await capture('job-photos');
  await goBack();
  await press('Cost sheet');
  await capture('job-cost-sheet');
  await goBack();
  await press('Edit job');
  await capture('job-edit', FULL_HEIGHT);
  await goBack();
  await press('Close job');
  await press('Yes, close it');
  await capture('job-closed');
  await press('Mark as paid');
  await capture('job-payment');
}

async function captureEmptyScreens({ signIn, press, goBack, capture }, user) {
  await signIn(user);
  await press('Detention');
  await capture('detention-empty');
  await goBack();
  await press('Money Owed');
  await capture('job-money-owed-empty');
  await goBack();
  await press('Jobs tab');
  await capture('jobs-empty');
  await press('Start a job');
  await capture('job-new-uk', FULL_HEIGHT);
}

export async function runScenario({ backend, openPhone, usDriver, now }) {
  const phone = await openPhone({ now });
  await phone.signIn(usDriver);
  // Other scenarios share this driver, so these edits stay on this phone.
  await phone.page.route('**/sync', (route) => route.abort());
  await captureCalculator(phone);
  await captureDetention(phone, now);
  await captureJobs(phone);
  await captureEmptyScreens(await openPhone(), await createUser(backend, { tier: 'pro' }));
}
