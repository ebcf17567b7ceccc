import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asyncNoop, range } from 'es-toolkit';
import fc from 'fast-check';
import { createFakeBluetooth } from '../../dev/fakes/bluetooth.js';
import { openCommandChannel } from './commandChannel.js';
import { DEFAULT_TIMINGS } from './timings.js';

const CAN = { protocol: 'obd2_can' };
const CONNECTION_LOST = { status: 'connection_lost' };

async function openVanChannel(dongleFields, timings) {
  const bluetooth = createFakeBluetooth();
  Object.assign(bluetooth.dongles.van, dongleFields);
  return openCommandChannel(bluetooth, 'van', { ...DEFAULT_TIMINGS, ...timings });
}

/** A link that answers any write with `response`, in packets whose sizes cycle through `sizes`. */
const createSplittingBluetooth = (response, sizes) => ({
  async connect(_deviceId, { onData }) {
    async function write() {
      const characters = [...response];
      for (let index = 0; characters.length > 0; index += 1) {
        onData(characters.splice(0, sizes[index % sizes.length]).join(''));
      }
    }
    return { connection: { write, disconnect: asyncNoop } };
  },
});

test('any split of a response into packets gives the same reading', async () => {
  const exchange = fc.constantFrom(
    ['obd2_can', '010C', '010C\r\nSEARCHING...\r\n410C0CD0\r\n410C0CD4\r\n\r\n>', { rpm: 820 }],
    [
      'obd2_can',
      '03',
      '7E8 10 08 43 03 01 01 01 02\r7E9 02 43 00\r7E8 21 01 03\r\r>',
      { codes: ['P0101', 'P0102', 'P0103'] },
    ],
    ['obd2_legacy', '0105', 'BUS INIT: ...OK\r48 6B 10 41 05 80 89\r\r>', { coolantC: 88 }],
    ['obd2_legacy', '0100', 'SEARCHING...\rUNABLE TO CONNECT\r\r>', { error: 'unable_to_connect' }],
    [
      'j1939',
      'ATMP FECA 1',
      '00A\r01: 10 FF 64 00 01 01 6E\r02: 00 00 01 FF FF FF FF\r\r>',
      { codes: ['SPN 100 FMI 1', 'SPN 110 FMI 0'], lamps: ['red_stop'] },
    ],
  );
  const packetSizes = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(
      exchange,
      packetSizes,
      async ([protocol, command, response, expected], sizes) => {
        const bluetooth = createSplittingBluetooth(response, sizes);
        const channel = await openCommandChannel(bluetooth, 'dongle', DEFAULT_TIMINGS);
        assert.deepEqual(await channel.sendCommand(command, { protocol }), expected);
      },
    ),
    { seed: 327, numRuns: 500 },
  );
});

test('commands sent together each get their own response', async () => {
  const channel = await openVanChannel();
  const results = await Promise.all(
    ['010C', '0105'].map((command) => channel.sendCommand(command, CAN)),
  );
  assert.deepEqual(results, [{ rpm: 820 }, { coolantC: 91 }]);
});

test('a message of more than 16 frames is reassembled', async () => {
  const codes = range(100, 170).map((number) => `P0${number}`);
  const vehicle = { protocolNumber: '6', isIgnitionOn: true, ecus: [{ address: 0x10, codes }] };
  const channel = await openVanChannel({ vehicle });
  assert.deepEqual(await channel.sendCommand('03', CAN), { codes });
});

test('noise does not change a reading', async () => {
  const channel = await openVanChannel({ faults: ['noise'] });
  assert.deepEqual(await channel.sendCommand('010C', CAN), { rpm: 820 });
});

test('NO DATA is an error, not a value', async () => {
  const channel = await openVanChannel({ faults: ['no_data'] });
  assert.deepEqual(await channel.sendCommand('010C', CAN), { error: 'no_data' });
});

test('a slow response within the timeout is read', async () => {
  const channel = await openVanChannel({ faults: ['slow'], slowResponseMs: 20 });
  assert.deepEqual(await channel.sendCommand('010C', CAN), { rpm: 820 });
});

test('a command that times out is interrupted, and the next one works', async () => {
  const channel = await openVanChannel({ faults: ['slow'], slowResponseMs: 60_000 });
  assert.deepEqual(await channel.sendCommand('010C', { ...CAN, timeoutMs: 1 }), {
    error: 'stopped',
  });
  assert.deepEqual(await channel.sendCommand('0105', CAN), { coolantC: 91 });
});

test('a dongle that ignores the interrupt counts as lost', async () => {
  const channel = await openVanChannel({ faults: ['freeze'] }, { interruptTimeoutMs: 1 });
  await assert.rejects(channel.sendCommand('010C', { ...CAN, timeoutMs: 1 }), CONNECTION_LOST);
});

test('a disconnect in mid-response fails that command and the queued ones', async () => {
  const channel = await openVanChannel({ faults: ['disconnect'] });
  await Promise.all(
    ['03', '010C'].map((command) =>
      assert.rejects(channel.sendCommand(command, CAN), CONNECTION_LOST),
    ),
  );
});
