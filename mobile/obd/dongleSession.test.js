import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getLiveReading, getSnapshotValues } from '@haulworthy/domain';
import { createFakeBluetooth } from '../../dev/fakes/bluetooth.js';
import { waitUntil } from '../../tests/support/waitUntil.js';
import { startDongleSession } from './dongleSession.js';
import { DEFAULT_TIMINGS } from './timings.js';

const TIMINGS = { ...DEFAULT_TIMINGS, monitorTimeoutMs: 30, pollIntervalMs: 0, retryIntervalMs: 5 };

function startSession(
  context,
  dongleId,
  { vehicle, protocolNumber, bluetoothStatus = 'ready' } = {},
) {
  const bluetooth = Object.assign(createFakeBluetooth(), { status: bluetoothStatus });
  const dongle = bluetooth.dongles[dongleId];
  Object.assign(dongle.vehicle, vehicle);
  const states = [];
  const stopSession = startDongleSession({
    bluetooth,
    dongle: { id: dongleId, protocolNumber },
    onChange: (state) => states.push(state),
    timings: TIMINGS,
  });
  context.after(stopSession);

  /** Resolves to the first matching state after the one that the previous call returned. */
  async function waitForState(isMatch) {
    const state = await waitUntil(() => states.find(isMatch));
    states.splice(0, states.indexOf(state) + 1);
    return state;
  }

  return {
    bluetooth,
    dongle,
    stopSession,
    waitForStatus: (status) => waitForState((state) => state.status === status),
    waitForFullRound: () => waitForState((state) => state.hasFullRound),
  };
}

for (const protocolNumber of ['3', '6', '7', '8']) {
  test(`finds and reads a van on protocol ${protocolNumber}`, async (context) => {
    const state = await startSession(context, 'van', {
      vehicle: { protocolNumber },
    }).waitForFullRound();
    assert.equal(state.protocolNumber, protocolNumber);
    assert.deepEqual(getSnapshotValues(state.liveData), {
      rpm: 820,
      coolantC: 91,
      fuelPct: 40,
      batteryV: 14.2,
      codes: ['P0401', 'P0671', 'P1A42', 'P2463'],
      lamps: ['malfunction'],
    });
  });
}

for (const protocolNumber of ['A', 'B']) {
  test(`finds and reads a truck on protocol ${protocolNumber}`, async (context) => {
    const state = await startSession(context, 'truck', {
      vehicle: { protocolNumber },
    }).waitForFullRound();
    assert.equal(state.protocolNumber, protocolNumber);
    assert.deepEqual(getSnapshotValues(state.liveData), {
      rpm: 650,
      coolantC: 88,
      fuelPct: 64,
      defPct: 42,
      batteryV: 13.9,
      odometer: 782_640,
      odometerUnit: 'km',
      codes: ['SPN 3226 FMI 2'],
      lamps: ['amber_warning'],
    });
  });
}

test('reads the exhaust fluid and odometer of a van that has them', async (context) => {
  const session = startSession(context, 'van', { vehicle: { defPct: 20, odometerKm: 88_000.4 } });
  const { defPct, odometer } = getSnapshotValues((await session.waitForFullRound()).liveData);
  assert.deepEqual([defPct, odometer], [20, 88_000.4]);
});

test('collects the faults of all ECUs of a truck', async (context) => {
  const ecus = [
    { address: 0, codes: [100, 111].map((spn) => ({ spn, fmi: 1 })), lamps: [] },
    { address: 11, codes: [{ spn: 789, fmi: 5 }], lamps: [] },
  ];
  const { liveData } = await startSession(context, 'truck', {
    vehicle: { ecus },
  }).waitForFullRound();
  assert.deepEqual(getLiveReading(liveData, 'codes').value, [
    'SPN 100 FMI 1',
    'SPN 111 FMI 1',
    'SPN 789 FMI 5',
  ]);
});

test('a value that a truck does not broadcast is missing', async (context) => {
  const session = startSession(context, 'truck', { vehicle: { fuelPct: undefined } });
  const { liveData } = await session.waitForFullRound();
  assert.deepEqual(getLiveReading(liveData, 'fuelPct'), { state: 'missing' });
});

test('sends a van only requests that read', async (context) => {
  const { dongle, waitForFullRound } = startSession(context, 'van');
  await waitForFullRound();
  const modes = new Set(dongle.transmittedRequests.map((request) => request.slice(0, 2)));
  assert.deepEqual(modes, new Set(['01', '03']));
});

test('transmits nothing to a truck, also after its ignition goes off', async (context) => {
  const { dongle, waitForFullRound, waitForStatus } = startSession(context, 'truck');
  await waitForFullRound();
  dongle.vehicle.isIgnitionOn = false;
  await waitForStatus('ignition_off');
  await waitUntil(() => dongle.commands.filter((command) => command === 'ATZ').length >= 3);
  assert.deepEqual(dongle.transmittedRequests, []);
});

test('a dongle without J1939 is named as the problem in a truck', async (context) => {
  const state = await startSession(context, 'clone').waitForStatus('no_j1939');
  assert.equal(state.protocolNumber, undefined);
});

test('a known van does not get the status no_j1939', async (context) => {
  const options = { protocolNumber: '6', vehicle: { isIgnitionOn: false } };
  const { dongle, waitForStatus } = startSession(context, 'clone', options);
  await waitForStatus('ignition_off');
  assert.ok(!dongle.commands.includes('ATSPA'));
});

for (const dongleId of ['van', 'truck']) {
  test(`the values of a ${dongleId} are stale while its ignition is off`, async (context) => {
    const { dongle, waitForFullRound, waitForStatus } = startSession(context, dongleId);
    await waitForFullRound();
    dongle.vehicle.isIgnitionOn = false;
    assert.deepEqual(getSnapshotValues((await waitForStatus('ignition_off')).liveData), {});
    dongle.vehicle.isIgnitionOn = true;
    assert.equal(getLiveReading((await waitForFullRound()).liveData, 'rpm').state, 'current');
  });
}

for (const fault of ['disconnect', 'reset']) {
  test(`reconnects by itself after a ${fault}`, async (context) => {
    const { dongle, waitForFullRound, waitForStatus } = startSession(context, 'truck');
    await waitForFullRound();
    dongle.faults.push(fault);
    dongle.vehicle.coolantC = 95;
    await waitForStatus('connection_lost');
    assert.equal(getSnapshotValues((await waitForFullRound()).liveData).coolantC, 95);
  });
}

test('connects once Bluetooth is switched on', async (context) => {
  const session = startSession(context, 'truck', { bluetoothStatus: 'bluetooth_off' });
  await session.waitForStatus('bluetooth_off');
  session.bluetooth.status = 'ready';
  assert.equal((await session.waitForFullRound()).status, 'live');
});

test('stopping disconnects the dongle', async (context) => {
  const { dongle, stopSession, waitForFullRound } = startSession(context, 'truck');
  await waitForFullRound();
  await stopSession();
  assert.equal(dongle.isConnected, false);
});

test('stopping before the connection is made sends nothing', async (context) => {
  const { dongle, stopSession } = startSession(context, 'truck');
  await stopSession();
  assert.deepEqual([dongle.isConnected, dongle.commands], [false, []]);
});
