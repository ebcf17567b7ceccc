/** In descending order. A code without a description has the urgency `unknown`. */
export const FAULT_URGENCY_LABELS = {
  stop: 'Stop now',
  repair: 'Repair soon',
  unknown: 'Ask a mechanic',
  monitor: 'Monitor',
};
export const FAULT_URGENCIES = Object.keys(FAULT_URGENCY_LABELS);

const HIGH_FMIS = [0, 16];
const LOW_FMIS = [1, 18];
const SLIGHT_DEVIATION_FMIS = [15, 17];
const CONDITION_FMIS = [7, 11, 14, 31];

// The FMIs that mean "stop now" under each rule. A faulty sensor circuit never does.
const STOP_FMIS = {
  stop_if_high: HIGH_FMIS,
  stop_if_low: LOW_FMIS,
  stop_if_active: [...HIGH_FMIS, ...LOW_FMIS, ...CONDITION_FMIS],
};

/** `rule` belongs to the SPN: monitor, repair, stop_if_high, stop_if_low or stop_if_active. */
export function getJ1939Urgency(rule, fmi) {
  if (STOP_FMIS[rule]) return STOP_FMIS[rule].includes(fmi) ? 'stop' : 'repair';
  return SLIGHT_DEVIATION_FMIS.includes(fmi) ? 'monitor' : rule;
}

/** `items` are described faults or warning lamps. Returns undefined if there are none. */
export const getHighestUrgency = (items) =>
  FAULT_URGENCIES.find((urgency) => items.some((item) => item.urgency === urgency));
