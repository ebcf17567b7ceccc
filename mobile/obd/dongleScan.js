import { delay, noop, sortBy } from 'es-toolkit';
import { DEFAULT_TIMINGS } from './timings.js';

const DONGLE_NAME_PATTERN = /obd|elm|j1939|v-?link|vgate|veepeak|icar/i;

/** `status` is scanning, finished, or a problem that the Bluetooth adapter reports. */
export const INITIAL_SCAN_STATE = { status: 'scanning', devices: [] };

/**
 * Asks for permission, waits until Bluetooth is ready, and scans. Calls `onChange(state)`, with
 * likely dongles first in `devices`, until the returned function is called.
 */
export function startDongleScan({ bluetooth, onChange, timings = DEFAULT_TIMINGS }) {
  const controller = new AbortController();
  const { signal } = controller;
  let state = INITIAL_SCAN_STATE;

  function updateState(changes) {
    state = { ...state, ...changes };
    if (!signal.aborted) onChange(state);
  }

  function addDevice(device) {
    if (state.devices.some(({ id }) => id === device.id)) return;
    const newDevice = { ...device, isLikelyDongle: DONGLE_NAME_PATTERN.test(device.name) };
    const devices = sortBy([...state.devices, newDevice], [(item) => !item.isLikelyDongle]);
    updateState({ devices });
  }

  async function waitUntilReady() {
    let status = await bluetooth.getStatus();
    while (status !== 'ready') {
      updateState({ status });
      await delay(timings.retryIntervalMs, { signal });
      status = await bluetooth.getStatus();
    }
  }

  async function runScan() {
    await bluetooth.requestPermission();
    await waitUntilReady();
    if (signal.aborted) return;
    updateState({ status: 'scanning' });
    const stopScan = bluetooth.startScan({
      onDevice: addDevice,
      onError: (status) => updateState({ status }),
    });
    await delay(timings.scanDurationMs, { signal }).catch(noop);
    stopScan();
    if (state.status === 'scanning') updateState({ status: 'finished' });
  }

  runScan().catch(() => updateState({ status: 'scan_failed' }));
  return () => controller.abort();
}
