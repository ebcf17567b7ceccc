import { sortBy } from 'es-toolkit';
import { REGION_TERMS } from '../../accounts/regions.js';
import { parseJ1939Code } from './codeFormat.js';
import { FAILURE_MODES } from './data/failureModes.js';
import { GENERIC_CODES, SUSPECT_PARAMETERS } from './data/index.js';

/** In descending order. A code without a description has the urgency `unknown`. */
export const FAULT_URGENCY_LABELS = {
  stop: 'Stop now',
  repair: 'Repair soon',
  unknown: 'Ask a mechanic',
  monitor: 'Monitor',
};
export const FAULT_URGENCIES = Object.keys(FAULT_URGENCY_LABELS);

const FIRST_PROPRIETARY_SPN = 516_096;

// The first characters of an OBD-II code name its system.
const CODE_SYSTEMS = [
  [/^P[02][0-2]/, 'Fuel and air'],
  [/^P[02]3/, 'Ignition or misfire'],
  [/^P[02]4/, 'Emissions'],
  [/^P[02]6/, 'Control unit'],
  [/^P(0[7-9]|2[78])/, 'Transmission'],
  [/^P/, 'Engine or transmission'],
  [/^C/, 'Chassis'],
  [/^B/, 'Body'],
  [/^U/, 'Network'],
];

function describeObd2Code(code) {
  const [, system] = CODE_SYSTEMS.find(([pattern]) => pattern.test(code));
  return GENERIC_CODES[code] ?? { system, urgency: 'unknown' };
}

function getJ1939Urgency({ rule }, failureKind) {
  if (rule === 'monitor' || failureKind === 'slight') return 'monitor';
  return 'repair';
}

function describeJ1939Code({ spn, fmi }) {
  const parameter = SUSPECT_PARAMETERS[spn];
  const [failure, failureKind] = FAILURE_MODES[fmi] ?? ['fault of an unlisted kind', 'condition'];
  if (!parameter) {
    const system = spn >= FIRST_PROPRIETARY_SPN ? 'Maker’s own system' : 'Truck network (J1939)';
    return { system, urgency: 'unknown' };
  }
  return {
    system: parameter.system,
    meaning: `${parameter.name}: ${failure}`,
    urgency: getJ1939Urgency(parameter, failureKind),
    part: parameter.part,
  };
}

/**
 * Returns `{ code, system, meaning, urgency, part }` in the words of `region`. `part` is a search
 * term for the parts finder, and is undefined when the code points to no part.
 */
export function describeFault(code, region) {
  const j1939Code = parseJ1939Code(code);
  const { system, meaning, urgency, part } = j1939Code
    ? describeJ1939Code(j1939Code)
    : describeObd2Code(code);
  const insertTerms = (text) => text?.replace(/\{(\w+)\}/g, (_, key) => REGION_TERMS[region][key]);
  return {
    code,
    system,
    meaning: insertTerms(meaning) ?? 'No description for this code',
    urgency,
    part: insertTerms(part),
  };
}

/** Describes `codes`, the most urgent first. */
export const describeFaults = (codes, region) =>
  sortBy(
    codes.map((code) => describeFault(code, region)),
    [(fault) => FAULT_URGENCIES.indexOf(fault.urgency)],
  );
