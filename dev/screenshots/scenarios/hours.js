import { HOUR_MS, toInstant } from '@haulworthy/domain';
import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };

async function captureUkDriver({ press, goBack, capture, capturePdf }) {
  await capture('hours-home');
  await press('Hours tab');
  await capture('hours-uk', FULL_HEIGHT);
  await press('Serious: break after 4.5 h');
  await capture('hours-infringement');
  await press('Drive, 4 h 42 min');
  await capture('hours-entry', FULL_HEIGHT);
  await press('Remove entry');
  await capture('hours-remove-entry');
  await press('Close');
  await goBack();
  await goBack();
  for (const [label, name] of [
    ['I changed at…', 'hours-backdate'],
    ['Rules', 'hours-rules'],
    ['History', 'hours-history'],
  ]) {
    await press(label);
    await capture(name, FULL_HEIGHT);
    await goBack();
  }
  await press('Share log');
  await capture('hours-share');
  await press('Share PDF');
  await capturePdf('hours-log-uk');
}

async function captureUsDriver({ press, fill, goBack, page, capture, capturePdf }) {
  await press('Hours tab');
  await press('Share log');
  await press('Share PDF');
  await capturePdf('hours-log-us');
  await goBack();
  // Unsynced, these changes stay out of the seed that the other scenarios show.
  await page.route('**/sync', (route) => route.abort());
  await press('Today’s log');
  await capture('hours-day', FULL_HEIGHT);
  await press('Sign this log');
  await fill('Miles driven', '142');
  await capture('hours-daily-sheet', FULL_HEIGHT);
  await press('Continue to sign');
  await press('Draw signature');
  await capture('hours-sign');
  await press('Sign and save');
  await capture('hours-day-signed');
  await goBack();
  await press('Rest');
  await press('Sleeper berth');
  await capture('hours-us-resting', FULL_HEIGHT);
}

async function captureNewDriver({ press, capture }) {
  await press('Hours tab');
  await capture('hours-unconfirmed', FULL_HEIGHT);
  await press('Set up your hours');
  await capture('hours-setup', FULL_HEIGHT);
}

export async function runScenario({ openPhone, backend, now, ukDriver, usDriver }) {
  const newDriver = await createUser(backend);
  const getHoursAgo = (hours) => toInstant(Date.parse(now) - hours * HOUR_MS);
  await newDriver.pushRecords('dutyEntries', [
    { status: 'drive', start: getHoursAgo(26), end: getHoursAgo(22) },
    { status: 'drive', start: getHoursAgo(6.5) },
  ]);
  for (const [driver, captureDriver] of [
    [ukDriver, captureUkDriver],
    [usDriver, captureUsDriver],
    [newDriver, captureNewDriver],
  ]) {
    const phone = await openPhone();
    await phone.signIn(driver);
    await captureDriver(phone);
  }
}
