export async function runScenario({ openPhone, ukDriver, usDriver }) {
  const freePhone = await openPhone();
  await freePhone.signIn(ukDriver);
  await freePhone.press('Broker Check');
  await freePhone.capture('paywall');
  await freePhone.goBack();
  await freePhone.page.evaluate(() => {
    window.previewAdapters.billing.products = [];
  });
  await freePhone.press('Broker Check');
  await freePhone.waitForText('Purchases are unavailable');
  await freePhone.capture('paywall-unavailable');

  const proPhone = await openPhone();
  await proPhone.signIn(usDriver);
  await proPhone.press('Settings tab');
  await proPhone.capture('subscription');
  await proPhone.press('Pro plan');
  await proPhone.press('Fleet');
  await proPhone.capture('paywall-upgrade', { isFullHeight: true });
}
