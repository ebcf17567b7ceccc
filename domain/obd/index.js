export { SNAPSHOT_TRIGGER_LABELS } from './collections.js';
export { describeFaults } from './faults/describeFault.js';
export { WARNING_LAMPS } from './faults/lamps.js';
export { FAULT_URGENCY_LABELS, getHighestUrgency } from './faults/urgency.js';
export { applyObdResult, getLiveReading, markLiveDataStale } from './liveData.js';
export { MAX_OBD_RESPONSE_LENGTH, parseObdResponse } from './parser/parseResponse.js';
export { DONGLE_COMMANDS, listObdPolls, OBD_PROTOCOLS } from './protocols.js';
export { findSnapshotTrigger, getSnapshotValues, listVehicleSnapshots } from './snapshots.js';
export { getObdSuggestions } from './suggestions.js';
