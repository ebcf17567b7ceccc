import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range, uniq } from 'es-toolkit';
import { J1939_SYSTEMS } from './data/j1939/index.js';
import { OBD2_SYSTEMS } from './data/obd2/index.js';
import { describeFaults } from './describeFault.js';

const describeFault = (code, region = 'US') => describeFaults([code], region)[0];
const listKeys = (systems) => Object.values(systems).flatMap(Object.keys);

test('a J1939 code joins its parameter and its failure mode', () => {
  assert.deepEqual(describeFault('SPN 100 FMI 1'), {
    code: 'SPN 100 FMI 1',
    system: 'Engine',
    meaning: 'Engine oil pressure: far too low',
    urgency: 'stop',
    part: 'oil pressure sensor',
  });
});

for (const [name, code, urgency] of [
  ['an overheating truck', 'SPN 110 FMI 0', 'stop'],
  ['an overheating van', 'P0217', 'stop'],
  ['a cold engine', 'SPN 110 FMI 1', 'repair'],
  ['a broken oil pressure sensor', 'SPN 100 FMI 3', 'repair'],
  ['slightly low brake air pressure', 'SPN 1087 FMI 17', 'repair'],
  ['slightly low DEF', 'SPN 1761 FMI 17', 'monitor'],
  ['an imminent protective shutdown', 'SPN 1109 FMI 31', 'stop'],
]) {
  test(`the urgency of ${name} is ${urgency}`, () => {
    assert.equal(describeFault(code).urgency, urgency);
  });
}

for (const [code, system] of [
  ['P1A42', 'Engine or transmission'],
  ['B2799', 'Body'],
  ['SPN 9999 FMI 1', 'J1939'],
  ['SPN 520372 FMI 16', 'J1939, maker’s own code'],
  ['SPN 100 FMI 1 (older format)', 'J1939'],
]) {
  test(`${code} has its system and no guess`, () => {
    const { meaning, urgency, part, ...identity } = describeFault(code);
    assert.deepEqual(identity, { code, system });
    assert.deepEqual(
      [meaning, urgency, part],
      ['No description for this code', 'unknown', undefined],
    );
  });
}

test('a description uses the words of the region', () => {
  assert.equal(describeFault('P203F', 'UK_EU').meaning, 'AdBlue is running out');
  assert.equal(describeFault('SPN 241 FMI 18', 'US').meaning, 'Tire pressure: too low');
});

test('the most urgent fault comes first', () => {
  const faults = describeFaults(['P0671', 'P1A42', 'P0401', 'P0524'], 'US');
  assert.deepEqual(
    faults.map(({ code }) => code),
    ['P0524', 'P0401', 'P1A42', 'P0671'],
  );
});

test('each table lists at least 300 codes, each in one system', () => {
  for (const keys of [J1939_SYSTEMS, OBD2_SYSTEMS].map(listKeys)) {
    assert.ok(keys.length >= 300);
    assert.deepEqual(keys, uniq(keys));
  }
});

test('every listed code has a complete meaning and an urgency, with every FMI', () => {
  const j1939Codes = listKeys(J1939_SYSTEMS).flatMap((spn) =>
    range(32).map((fmi) => `SPN ${spn} FMI ${fmi}`),
  );
  for (const fault of describeFaults([...listKeys(OBD2_SYSTEMS), ...j1939Codes], 'UK_EU')) {
    assert.doesNotMatch(`${fault.meaning} ${fault.part ?? ''}`, /undefined|[{}]/, fault.code);
    assert.match(fault.urgency, /^(stop|repair|monitor)$/, fault.code);
  }
});
