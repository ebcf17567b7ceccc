import { convertOfferToTrip, searchTripPlan } from '@haulworthy/domain';
import { useEffect, useState } from 'react';
import { useDutyLog } from './useHours.js';
import { useNow } from './useNow.js';

// Each iteration plans one period of work.
const ITERATIONS_PER_TIMER = 4;

/** Advances `generator` on timers, so that touches are handled meanwhile. Returns a cancel function. */
function runOnTimers(generator) {
  let timer = setTimeout(runBatch);
  function runBatch() {
    for (let count = 0; count < ITERATIONS_PER_TIMER; count += 1) {
      if (generator.next().done) return;
    }
    timer = setTimeout(runBatch);
  }
  return () => clearTimeout(timer);
}

/**
 * Returns the latest `{ offer, plan, isDraft }`, or undefined before the first. A new offer gets a
 * draft at once, and then the earliest plan.
 */
export function useTripPlan(offer) {
  const now = useNow();
  const dutyLog = useDutyLog();
  const [result, setResult] = useState();
  useEffect(() => {
    function* updatePlan() {
      const trip = convertOfferToTrip(offer);
      for (const isDraft of [true, false]) {
        const plan = trip && (yield* searchTripPlan(dutyLog, trip, now, { isDraft }));
        setResult((latest) =>
          isDraft && latest?.offer === offer ? latest : { offer, plan, isDraft },
        );
      }
    }
    return runOnTimers(updatePlan());
  }, [dutyLog, offer, now]);
  return result;
}
