import { createUser } from '../../backend/apiUser.js';

const FULL_HEIGHT = { isFullHeight: true };

export async function runScenario({ openPhone, backend, ukDriver }) {
  const { press, goBack, signIn, capture } = await openPhone();
  await signIn(ukDriver);
  await capture('calendar-home', FULL_HEIGHT);
  await press('Calendar');
  await capture('calendar');
  await press(/Safety inspection/);
  await capture('deadline');
  await press('Renewed');
  await capture('deadline-renew');
  await press('Close');
  await press('Delete deadline');
  await capture('deadline-delete');
  await press('Cancel');
  await goBack();
  await press('Add deadline');
  await capture('deadline-presets');
  await press(/^Custom deadline/);
  await capture('deadline-form', FULL_HEIGHT);

  const newPhone = await openPhone();
  await newPhone.signIn(await createUser(backend, { region: 'US' }));
  await newPhone.page.evaluate(() => {
    window.previewAdapters.notifications.permission = 'denied';
  });
  await newPhone.press('Calendar');
  await newPhone.capture('calendar-empty');
  await newPhone.press('Add deadline');
  await newPhone.press(/^MCS-150/);
  await newPhone.fill('USDOT number', '3141896');
  await newPhone.capture('deadline-mcs-150', FULL_HEIGHT);
}
