export const DEFAULT_TIMINGS = {
  commandTimeoutMs: 5000,
  // The automatic search tries nine protocols, three of them with a slow bus initialization.
  searchTimeoutMs: 20_000,
  // J1939 ECUs broadcast the slowest values once a second, and a long fault list takes another.
  monitorTimeoutMs: 2200,
  interruptTimeoutMs: 2000,
  pollIntervalMs: 100,
  retryIntervalMs: 2000,
  scanDurationMs: 15_000,
};
