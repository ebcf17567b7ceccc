import {
  describeFaults,
  FAULT_URGENCY_LABELS,
  getHighestUrgency,
  WARNING_LAMPS,
} from '@haulworthy/domain';

export const URGENCY_TONES = {
  stop: 'danger',
  repair: 'warning',
  unknown: 'warning',
  monitor: 'primary',
};

const URGENCY_ADVICE = {
  stop: 'Pull over safely, switch off and call for help.',
  repair: 'Book a repair before it gets worse.',
  unknown: 'Have the code looked up before a long run.',
  monitor: 'Have it checked at the next service.',
};

export function summarizeFaults([firstFault, ...otherFaults]) {
  if (otherFaults.length === 0) return firstFault?.meaning;
  return `${firstFault.meaning}, and ${otherFaults.length} more`;
}

/** Returns `{ title, tone, message, faults }`. `codes` is undefined if the vehicle reported none. */
export function describeHealth({ codes, lamps = [] }, region) {
  const faults = describeFaults(codes ?? [], region);
  const urgency = getHighestUrgency([...faults, ...lamps.map((lamp) => WARNING_LAMPS[lamp])]);
  if (urgency) {
    const cause = faults[0]?.urgency === urgency ? summarizeFaults(faults) : 'Warning lamp on';
    const message = `${cause}. ${URGENCY_ADVICE[urgency]}`;
    return { title: FAULT_URGENCY_LABELS[urgency], tone: URGENCY_TONES[urgency], message, faults };
  }
  if (!codes) {
    const message = 'The vehicle did not send its fault codes.';
    return { title: 'Faults not read', tone: 'muted', message, faults };
  }
  return { title: 'No faults', tone: 'success', message: 'No fault code is active.', faults };
}
