export { describeFaults, FAULT_URGENCY_LABELS } from './faults/describeFault.js';
export { getObdSuggestions } from './suggestions.js';
