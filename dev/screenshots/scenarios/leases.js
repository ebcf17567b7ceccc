export async function runScenario({ openPhone, ukDriver }) {
  const { press, fill, goBack, signIn, setOffline, waitForText, capture } = await openPhone();
  await signIn(ukDriver);
  await press('Lease & Hire');
  await capture('leases');
  await press('Search and filter');
  await fill('Make, model or town', 'Unimog');
  await capture('leases-filter');
  await press('Show listings');
  await waitForText('Nothing matches');
  await capture('leases-no-match');
  await press('Clear filters');

  await press('2022 DAF XF 480 6x2');
  await capture('leases-listing', { isFullHeight: true });
  await press('Report this listing');
  await capture('leases-report');
  await press('Close');
  await press('Open conversation');
  await fill('Message', 'Thanks. I will be there on Friday at 4.');
  await press('Send');
  await waitForText('Thanks. I will be there');
  await capture('leases-conversation');
  await goBack();
  await goBack();

  await press('2021 SDC curtainsider');
  await press('Message the owner');
  await capture('leases-request');
  await press('Close');
  await goBack();

  await press(/^Messages/);
  await capture('leases-messages');
  await press('Priya Nair');
  await capture('leases-request-received');
  await goBack();
  await goBack();

  await press('My listings');
  await capture('leases-own-listings');
  await press('Set of six winter wheels');
  await capture('leases-listing-pending');
  await press('Edit listing');
  await capture('leases-form', { isFullHeight: true });
  await goBack();
  await goBack();
  await goBack();

  await setOffline(true);
  await press('Rigid');
  await waitForText('No signal');
  await capture('leases-no-signal');
}
