import { memoize } from 'es-toolkit';
import { IANAZone, Info } from 'luxon';

const WEEK_MS = 7 * 24 * 60 * 60_000;

/**
 * luxon reads each offset from Intl, which on Hermes calls into the operating system. This zone
 * asks about single instants only in a week with a clock change.
 */
class CachedZone extends IANAZone {
  constructor(name) {
    super(name);
    const zone = IANAZone.create(name);
    this.readWeekOffset = memoize((weekCount) => zone.offset(weekCount * WEEK_MS));
  }

  offset(timestamp) {
    const weekCount = Math.floor(timestamp / WEEK_MS);
    const offset = this.readWeekOffset(weekCount);
    return offset === this.readWeekOffset(weekCount + 1) ? offset : super.offset(timestamp);
  }
}

/** Returns the luxon zone that the name `timeZone` stands for. */
export const getZone = memoize((timeZone) => {
  const zone = Info.normalizeZone(timeZone);
  return zone.type === 'iana' && zone.isValid ? new CachedZone(zone.name) : zone;
});
