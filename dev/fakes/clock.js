/** Follows real time, or stands still at `now` once that is given or set. */
export function createFakeClock({ now, timeZone = 'UTC' } = {}) {
  let fixedTimestamp = now && Date.parse(now);
  return {
    getNow: () => new Date(fixedTimestamp ?? Date.now()).toISOString(),
    getTimeZone: () => timeZone,
    setNow(instant) {
      fixedTimestamp = Date.parse(instant);
    },
  };
}
