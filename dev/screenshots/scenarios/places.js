async function captureStopCheck({ press, fill, goBack, setOffline, waitForText, capture }) {
  await press('Stop Check');
  await waitForText('Full');
  await capture('stop-check-map');
  await press('Parking: Full');
  await capture('stop-check-pin');
  await press('Close');
  await press('Report parking');
  await capture('stop-check-report');
  await press('Some spaces');
  await press('Report low bridge');
  await fill('Height on the sign', '13.5');
  await press('Send report');
  await capture('stop-check-report-bridge');
  await fill('Height on the sign', '13 ft 6');
  await press('Send report');
  await press('Where can I stop?');
  await waitForText(/^Full · /);
  await capture('where-to-stop');
  await goBack();
  await press('List');
  await capture('stop-check-reports');
  await press('Low bridges');
  await capture('stop-check-bridges');
  await setOffline(true);
  await press('Map');
  await waitForText('No signal');
  await capture('stop-check-no-signal');
  await setOffline(false);
  await goBack();
}

async function captureServices({ press, fill, goBack, capture }) {
  await press('Services');
  await capture('services');
  await press('Map');
  await capture('services-map');
  await press('Data sources');
  await capture('place-sources');
  await goBack();
  await press('List');
  await press('Near you. Change');
  await fill('Town or city', 'newport');
  await capture('town-search');
  await fill('Town or city', 'munchen');
  await press('München, Germany');
  await press('Weighbridge');
  await capture('services-empty');
}

async function captureWithoutLocation({ page, press, fill, goBack, capture }) {
  await page.evaluate(() => {
    window.previewAdapters.location.result = { error: 'denied' };
  });
  await press('Parts Finder');
  await fill('Town or city', 'dallas');
  await capture('location-denied');
  await press('Dallas, Texas');
  await fill('What do you need?', 'brake chambr');
  await capture('parts-finder');
  await goBack();
  await press('Stop Check');
  await capture('stop-check-us');
}

export async function runScenario({ openPhone, ukDriver, usDriver }) {
  const ukPhone = await openPhone();
  await ukPhone.signIn(ukDriver);
  await captureStopCheck(ukPhone);
  await captureServices(ukPhone);

  const usPhone = await openPhone();
  await usPhone.signIn(usDriver);
  await captureWithoutLocation(usPhone);
}
