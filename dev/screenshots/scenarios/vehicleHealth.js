export async function runScenario({ openPhone, usDriver }) {
  const { page, press, signIn, waitForText, capture } = await openPhone();

  async function forgetDongle() {
    await press('Forget');
    await press('Forget dongle');
  }

  await signIn(usDriver);
  await press('Vehicle Health');
  await capture('health-unpaired');
  await page.evaluate(() => {
    window.previewAdapters.bluetooth.status = 'permission_denied';
  });
  await press('Pair a dongle');
  await capture('health-permission-denied');
  await page.evaluate(() => {
    window.previewAdapters.bluetooth.status = 'ready';
  });
  await waitForText('Demo truck OBD');
  await capture('health-pairing');

  await press('Demo OBD without J1939');
  await waitForText('This dongle cannot read heavy trucks');
  await capture('health-no-j1939');
  await forgetDongle();

  await press('Pair a dongle');
  await press('Demo truck OBD');
  await waitForText('Battery');
  await capture('health-live', { isFullHeight: true });
  await page.evaluate(() => {
    const { vehicle } = window.previewAdapters.bluetooth.dongles.truck;
    vehicle.ecus[0].codes.push({ spn: 100, fmi: 1 }, { spn: 520_372, fmi: 16 });
    vehicle.ecus[0].lamps.push('red_stop');
  });
  await waitForText('Stop engine lamp');
  await capture('health-stop', { isFullHeight: true });
  await page.evaluate(() => {
    const dongle = window.previewAdapters.bluetooth.dongles.truck;
    dongle.isInRange = false;
    dongle.faults.push('disconnect');
  });
  await waitForText('Dongle not found');
  await capture('health-disconnected');

  await press('History and trends');
  await capture('health-history');
  await press('Stop now');
  await capture('health-snapshot', { isFullHeight: true });
  await press('Delete snapshot');
  await capture('health-delete-snapshot');
}
