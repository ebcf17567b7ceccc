import { MINUTE_MS } from '@haulworthy/domain';
import { AdaptersContext } from '@haulworthy/mobile/context/adapters.js';
import { useClockResult, useClockSelector } from '@haulworthy/mobile/hooks/useClockSelector.js';
import { act, renderHook } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/clock.js';

const adapters = { clock: createFakeClock() };

const AdaptersProvider = ({ children }) => (
  <AdaptersContext value={adapters}>{children}</AdaptersContext>
);

/** Returns the date of each render during the ten minutes after the instant `start`. */
function listRenderedDates(useDate, start) {
  jest.useFakeTimers({ now: Date.parse(start) });
  const dates = [];
  const { unmount } = renderHook(() => dates.push(useDate()), { wrapper: AdaptersProvider });
  act(() => jest.advanceTimersByTime(10 * MINUTE_MS));
  unmount();
  jest.useRealTimers();
  return dates;
}

const useSelectedDate = () => useClockSelector((now) => now.slice(0, 10));
const useResultDate = () => useClockResult((now) => ({ date: now.slice(0, 10) })).date;

describe.each([
  ['useClockSelector', useSelectedDate],
  ['useClockResult', useResultDate],
])('%s', (_name, useDate) => {
  test('ticks that leave the value unchanged render nothing', () => {
    expect(listRenderedDates(useDate, '2027-01-07T12:00:00Z')).toEqual(['2027-01-07']);
  });

  test('the tick that changes the value renders it', () => {
    expect(listRenderedDates(useDate, '2027-01-07T23:55:00Z')).toEqual([
      '2027-01-07',
      '2027-01-08',
    ]);
  });
});
