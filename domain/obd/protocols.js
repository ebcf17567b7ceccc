// Every command that the app sends to a dongle. None clears a code or writes to the vehicle, and
// on J1939 the dongle only listens.
const LEGACY = { family: 'obd2_legacy', label: 'OBD-II, pre-CAN' };
const CAN_11_BIT = { family: 'obd2_can', label: 'OBD-II, 11-bit CAN' };
const CAN_29_BIT = { family: 'obd2_can', label: 'OBD-II, 29-bit CAN' };

/** By ELM327 protocol number. `family` is the `protocol` argument of `parseObdResponse`. */
export const OBD_PROTOCOLS = {
  1: LEGACY,
  2: LEGACY,
  3: LEGACY,
  4: LEGACY,
  5: LEGACY,
  6: CAN_11_BIT,
  7: CAN_29_BIT,
  8: CAN_11_BIT,
  9: CAN_29_BIT,
  A: { family: 'j1939', label: 'J1939, 250 kbit/s' },
  B: { family: 'j1939', label: 'J1939, 500 kbit/s' },
};

// Several ECUs send this group, and only the engine fills in its speed.
const J1939_RPM_COMMAND = 'ATMP F004 4';

export const DONGLE_COMMANDS = {
  reset: 'ATZ',
  // Echo off, line feeds off, headers on.
  configure: ['ATE0', 'ATL0', 'ATH1'],
  selectJ1939: { A: ['ATSPA'], B: ['ATPB 42 01', 'ATSPB'] },
  probeJ1939: J1939_RPM_COMMAND,
  selectObd2: 'ATSP0',
  probeObd2: '0100',
  readProtocolNumber: 'ATDPN',
};

// A poll reads the values `names` with the first of its `commands` that gives a reading.
// The dongle measures the battery itself, also when the ignition is off.
const BATTERY_POLL = { names: ['batteryV'], commands: ['ATRV'], isFromDongle: true };

const OBD2_POLLS = [
  { names: ['rpm'], commands: ['010C'] },
  { names: ['codes'], commands: ['03'] },
  { names: ['lamps'], commands: ['0101'] },
  { names: ['coolantC'], commands: ['0105'] },
  { names: ['fuelPct'], commands: ['012F'] },
  { names: ['defPct'], commands: ['0185'] },
  { names: ['odometerKm'], commands: ['01A6'] },
  BATTERY_POLL,
];

const J1939_POLLS = [
  { names: ['rpm'], commands: [J1939_RPM_COMMAND] },
  // Each ECU sends its own fault list. F is the largest message count.
  { names: ['codes', 'lamps'], commands: ['ATMP FECA F'] },
  { names: ['coolantC'], commands: ['ATMP FEEE 1'] },
  { names: ['fuelPct'], commands: ['ATMP FEFC 2'] },
  { names: ['defPct'], commands: ['ATMP FE56 1'] },
  { names: ['odometerKm'], commands: ['ATMP FEC1 1', 'ATMP FEE0 1'] },
  BATTERY_POLL,
];

/** Returns one round of polls. Engine speed changes fastest, so every other poll reads it. */
export function listObdPolls(family) {
  const [rpmPoll, ...otherPolls] = family === 'j1939' ? J1939_POLLS : OBD2_POLLS;
  return otherPolls.flatMap((poll) => [rpmPoll, poll]);
}
