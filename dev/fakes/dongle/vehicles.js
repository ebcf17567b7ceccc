// The vehicles behind the fake dongles. Tests change their fields while the app is connected.
// `protocolNumber` is the ELM327's: 1 to 5 legacy, 6 to 9 CAN, A and B J1939.
// The first of `ecus` is the engine. A value that is undefined is not reported.

export const createTruck = () => ({
  protocolNumber: 'B',
  isIgnitionOn: true,
  rpm: 650,
  coolantC: 88,
  fuelPct: 64,
  defPct: 42,
  batteryV: 13.9,
  odometerKm: 782_640,
  ecus: [
    { address: 0x00, codes: [{ spn: 3226, fmi: 2 }], lamps: ['amber_warning'] },
    { address: 0x03, codes: [], lamps: [] },
    { address: 0x0b, codes: [], lamps: [] },
  ],
});

export const createVan = () => ({
  protocolNumber: '6',
  isIgnitionOn: true,
  rpm: 820,
  coolantC: 91,
  fuelPct: 40,
  batteryV: 14.2,
  ecus: [
    { address: 0x10, codes: ['P0401', 'P0671', 'P2463', 'P1A42'], lamps: ['malfunction'] },
    { address: 0x18, codes: [], lamps: [] },
  ],
});
