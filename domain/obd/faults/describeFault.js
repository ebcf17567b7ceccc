import { sortBy, upperFirst } from 'es-toolkit';
import { REGION_TERMS } from '../../accounts/regions.js';
import { parseJ1939Code } from './codeFormat.js';
import { FAILURE_MODES, RESERVED_FAILURE_MODE } from './data/failureModes.js';
import { J1939_SYSTEMS } from './data/j1939/index.js';
import { OBD2_SYSTEMS } from './data/obd2/index.js';
import { FAULT_URGENCIES, getJ1939Urgency } from './urgency.js';

const FIRST_PROPRIETARY_SPN = 516_096;

// The letter of an OBD-II code names its system, also in a maker's own codes.
const LETTER_SYSTEMS = { P: 'Engine or transmission', C: 'Chassis', B: 'Body', U: 'Network' };

const describeUnknownCode = (system) => ({
  system,
  meaning: 'No description for this code',
  urgency: 'unknown',
});

const findSystem = (systems, key) => Object.keys(systems).find((system) => systems[system][key]);

function describeObd2Code(code) {
  const system = findSystem(OBD2_SYSTEMS, code);
  if (!system) return describeUnknownCode(LETTER_SYSTEMS[code[0]]);
  const [meaning, urgency, part] = OBD2_SYSTEMS[system][code];
  return { system, meaning, urgency, part };
}

function describeJ1939Code({ spn, fmi, hasOlderLayout }) {
  if (hasOlderLayout) return describeUnknownCode('J1939');
  if (spn >= FIRST_PROPRIETARY_SPN) return describeUnknownCode('J1939, maker’s own code');
  const system = findSystem(J1939_SYSTEMS, spn);
  if (!system) return describeUnknownCode('J1939');
  const [name, rule, part] = J1939_SYSTEMS[system][spn];
  const meaning = `${name}: ${FAILURE_MODES[fmi] ?? RESERVED_FAILURE_MODE}`;
  return { system, meaning, urgency: getJ1939Urgency(rule, fmi), part };
}

function describeFault(code, region) {
  const j1939Code = parseJ1939Code(code);
  const fault = j1939Code ? describeJ1939Code(j1939Code) : describeObd2Code(code);
  const insertTerms = (text) => text?.replace(/\{(\w+)\}/g, (_, key) => REGION_TERMS[region][key]);
  const meaning = upperFirst(insertTerms(fault.meaning));
  return { ...fault, code, meaning, part: insertTerms(fault.part) };
}

/**
 * Returns `{ code, system, meaning, urgency, part }` for each of `codes`, the most urgent first, in
 * the words of `region`. `part` is a search term, and is undefined if the code points to no part.
 */
export const describeFaults = (codes, region) =>
  sortBy(
    codes.map((code) => describeFault(code, region)),
    [(fault) => FAULT_URGENCIES.indexOf(fault.urgency)],
  );
