import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { FAULT_CODE_PATTERN } from '../faults/codeFormat.js';
import { MAX_OBD_RESPONSE_LENGTH, parseObdResponse } from './parseResponse.js';

const NO_DATA = { error: 'no_data' };
const REFUSED = { error: 'negative_response' };

/** Each case is `[command, response lines separated by "|", expected result]`. */
function defineCases(protocol, cases) {
  describe(protocol, () => {
    for (const [name, [command, lines, expected]] of Object.entries(cases)) {
      const response = `${lines.replaceAll('|', '\r')}\r\r>`;
      test(name, () =>
        assert.deepEqual(parseObdResponse({ protocol, command, response }), expected),
      );
    }
  });
}

defineCases('obd2_can', {
  'engine speed': ['010C', '41 0C 0C D0', { rpm: 820 }],
  'a stopped engine is 0, not missing': ['010C', '41 0C 00 00', { rpm: 0 }],
  'coolant below freezing': ['0105', '41 05 1E', { coolantC: -10 }],
  'fuel with a 29-bit header': ['012F', '18 DA F1 10 03 41 2F 66 AA AA', { fuelPct: 40 }],
  'an 11-bit header without spaces': ['010C', '7E804410C0CD0', { rpm: 820 }],
  'lower case, echo, progress and NUL': ['01 0c', '01 0c|searching...|41 0\0c 0c d0', { rpm: 820 }],
  'the first ECU wins': ['0105', '41 05 80|41 05 82', { coolantC: 88 }],
  'a late response to another request': ['0105', '41 0D 32', NO_DATA],
  'a frame shorter than its length byte': ['0105', '7E8 04 41 05 80', NO_DATA],
  'a line that the dongle marks as corrupt': ['010C', '41 0C FF FF <DATA ERROR', NO_DATA],
  'data wins over an error line': ['0105', '7F 01 78|41 05 80|STOPPED', { coolantC: 88 }],
  'a refusal': ['012F', '7E8 03 7F 01 12', REFUSED],
  'the odometer': ['01A6', '41 A6 00 12 D6 87', { odometerKm: 123_456.7 }],
  'an unsupported DEF level is not 0': ['0185', '00C|0:418501000000|1:00000000000000', NO_DATA],
  'the lamp of any ECU': [
    '0101',
    '41 01 00 00 00 00|41 01 81 00 00 00',
    { lamps: ['malfunction'] },
  ],
  'the count byte is not a code': ['03', '43 02 04 01 C1 00', { codes: ['P0401', 'U0100'] }],
  'padding is not a code': ['03', '43 01 04 01 AA AA AA', { codes: ['P0401'] }],
  'two ECUs without codes': ['03', '4300|4300', { codes: [] }],
  'a code from two ECUs is listed once': ['03', '43 01 40 31|43 01 40 31', { codes: ['C0031'] }],
  'interleaved frames of two ECUs': [
    '03',
    '7E8 10 08 43 03 01 01 01 02|7E9 10 08 43 03 07 00 07 01|7E8 21 01 03|7E9 21 80 01',
    { codes: ['P0101', 'P0102', 'P0103', 'P0700', 'P0701', 'B0001'] },
  ],
  'interleaved frames without headers give no guess': [
    '03',
    '008|0:430301010102|008|0:430307000701|1:01030000000000|1:07020000000000',
    NO_DATA,
  ],
  'a lost frame is flagged': [
    '03',
    '7E8 10 08 43 03 01 01 01 02|7E9 02 43 00',
    { codes: [], isPartial: true },
  ],
  'the VIN': [
    '0902',
    '014|0:490201574442|1:39303636333331|2:53313233343536',
    { vin: 'WDB9066331S123456' },
  ],
});

defineCases('obd2_legacy', {
  'codes have no count byte': ['03', '43 02 04 01 33 00 00', { codes: ['P0204', 'P0133'] }],
  'a J1850 header that starts like a response': ['0105', '41 6B 10 41 05 80 12', { coolantC: 88 }],
  'a KWP header': ['010C', '84 F1 11 41 0C 0C D0 AF', { rpm: 820 }],
  'a KWP header with a length byte': ['0105', '80 F1 11 03 41 05 80 4B', { coolantC: 88 }],
  'a checksum is not a value': ['010C', '48 6B 10 41 0C 0C 1C', NO_DATA],
  'a successful bus initialization': ['0105', 'BUS INIT: ...OK|41 05 80', { coolantC: 88 }],
  'a failed bus initialization': ['0100', 'BUS INIT: ...ERROR', { error: 'bus_init_error' }],
  'the VIN': [
    '0902',
    '49020100000057|49020244423930|49020336363333|49020431533132|49020533343536',
    { vin: 'WDB9066331S123456' },
  ],
});

const TWO_FAULTS = { codes: ['SPN 100 FMI 1', 'SPN 110 FMI 0'], lamps: ['red_stop'] };

defineCases('j1939', {
  'the source that has a value wins': [
    'ATMP F004 2',
    '3 0F004 21 FF FF FF FF FF FF FF FF|3 0F004 00 FF FF FF 50 14 FF FF FF',
    { rpm: 650 },
  ],
  'an error indicator is not a value': ['00FEEE', 'FE FF FF FF FF FF FF FF', NO_DATA],
  'another PGN is ignored': ['ATMP FEEE 1', '6 0FE56 00 96 FF FF FF FF FF FF FF', NO_DATA],
  'a six-digit PGN': ['AT MP 00FE56 1', '18 FE 56 00 FA FF FF FF FF FF FF FF', { defPct: 100 }],
  'an odometer above 31 bits': [
    'ATMP FEC1 1',
    '00 00 00 C8 FF FF FF FF',
    { odometerKm: 16_777_216 },
  ],
  'a refusal': ['00FEEE', '6 0E8FF 00 01 FF FF FF FF EE FE 00', REFUSED],
  'a refusal without a header is not -39 °C': ['00FEEE', '01 FF FF FF FF EE FE 00', REFUSED],
  'a 19-bit SPN': ['ATDM1', '00 FF B4 F0 F0 01 FF FF', { codes: ['SPN 520372 FMI 16'], lamps: [] }],
  'all ones mean no fault and no lamp': [
    'ATDM1',
    'FF FF FF FF FF FF FF FF',
    { codes: [], lamps: [] },
  ],
  'a line cut after its header is not data': ['ATDM1', '6 0FECA 00 10 FF 64 00', NO_DATA],
  'a single frame inside a multi-frame message': [
    'ATMP FECA 2',
    '00A|7 0EBFF 00 01 10 FF 64 00 01 01 6E|6 0FECA 03 00 FF 00 00 00 00 FF FF|7 0EBFF 00 02 00 00 01 FF FF FF FF',
    TWO_FAULTS,
  ],
  'an unformatted announcement': [
    'ATDM1',
    '1CECFF00200A0002FFCAFE00|1CEBFF000110FF640001016E|1CEBFF0002000001FFFFFFFF',
    TWO_FAULTS,
  ],
  'a lost segment gives no shifted code': [
    '00FECB',
    '012|01: 10 FF 64 00 01 01 6E|03: 6F 00 01 01 FF FF FF',
    NO_DATA,
  ],
  'the older SPN layout is flagged': [
    'ATDM1',
    '00 FF 64 00 01 81 FF FF',
    { codes: ['SPN 100 FMI 1'], lamps: [], olderLayoutCodes: ['SPN 100 FMI 1'] },
  ],
  'a wrong bit rate': ['ATMP F004 1', 'CAN ERROR', { error: 'can_error' }],
  'a dongle reset': ['ATMP F004 1', 'LV RESET|?', { error: 'dongle_reset' }],
  'battery voltage': ['ATRV', '27.6V', { batteryV: 27.6 }],
  'protocol A is not the automatic prefix': ['ATDPN', 'A', { protocolNumber: 'A' }],
});

test('a response over the limit is refused', () => {
  const response = '41 05 80\r'.padEnd(MAX_OBD_RESPONSE_LENGTH + 1);
  assert.deepEqual(parseObdResponse({ protocol: 'obd2_can', command: '0105', response }), {
    error: 'response_too_long',
  });
});

test('arbitrary text gives an error or a well-formed reading', () => {
  const hexByte = fc.nat(255).map((byte) => byte.toString(16).padStart(2, '0'));
  const prefix = fc.constantFrom(
    ...['', '41 0C', '43', '49 02', '00A', '0:', '1:', '01:', '02:', '7E8', '7E8 10', '7E8 21'],
    ...['48 6B 10 43', '18 DA F1 10', '6 0FECA 00', '7 0EBFF 00 01', '7 0ECFF 00 20', 'NO DATA'],
  );
  const frameLine = fc
    .tuple(prefix, fc.array(hexByte, { maxLength: 9 }))
    .map((parts) => parts.flat().join(' '));
  const text = fc.string({ unit: 'binary' });
  const input = fc.record({
    protocol: fc.constantFrom('obd2_can', 'obd2_legacy', 'j1939', 'constructor'),
    command: fc.oneof(fc.constantFrom('010C', '03', '0902', 'ATDM1', 'ATMP F004 1', 'ATRV'), text),
    response: fc.array(fc.oneof(frameLine, text)).map((lines) => lines.join('\r')),
  });
  fc.assert(
    fc.property(input, (parameters) => {
      const result = parseObdResponse(parameters);
      assert.notDeepEqual(result, {});
      assert.ok(!Object.values(result).some(Number.isNaN));
      for (const code of result.codes ?? []) assert.match(code, FAULT_CODE_PATTERN);
    }),
    { seed: 1939, numRuns: 3000 },
  );
});
