import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createFakeBluetooth } from '../../dev/fakes/bluetooth.js';
import { waitUntil } from '../../tests/support/waitUntil.js';
import { startDongleScan } from './dongleScan.js';

/** Resolves to the state after the scan has stopped. `emitResults` gets the scan's listeners. */
async function runScan(emitResults) {
  const stopScan = mock.fn();
  function startScan(listeners) {
    emitResults(listeners);
    return stopScan;
  }
  const states = [];
  startDongleScan({
    bluetooth: { ...createFakeBluetooth(), startScan },
    onChange: (state) => states.push(state),
    timings: { scanDurationMs: 1 },
  });
  await waitUntil(() => stopScan.mock.callCount());
  return states.at(-1);
}

test('a scan lists each device once, with likely dongles first', async () => {
  const { devices } = await runScan(({ onDevice }) => {
    for (const name of ['Cab speaker', 'OBDII', 'Cab speaker']) onDevice({ id: name, name });
  });
  assert.deepEqual(
    devices.map(({ name }) => name),
    ['OBDII', 'Cab speaker'],
  );
});

test('the error status of a scan persists after the scan ends', async () => {
  const { status } = await runScan(({ onError }) => onError('location_off'));
  assert.equal(status, 'location_off');
});
