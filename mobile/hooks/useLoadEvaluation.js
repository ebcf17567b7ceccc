import { convertOfferToTrip, evaluateLoad, planTrip } from '@haulworthy/domain';
import { useMemo } from 'react';
import { useBroker } from './useBroker.js';
import { useCostProfile } from './useCostProfile.js';
import { useDutyLog } from './useHours.js';
import { useNow } from './useNow.js';

/** Evaluates `offer` from the phone's records. Only `brokerQuery` needs signal. */
export function useLoadEvaluation(offer) {
  const now = useNow();
  const dutyLog = useDutyLog();
  const { costProfile } = useCostProfile();
  const brokerQuery = useBroker(offer.brokerMc);
  const plan = useMemo(() => {
    const trip = convertOfferToTrip(offer);
    return trip && planTrip(dutyLog, trip, now);
  }, [dutyLog, offer, now]);
  const { region } = dutyLog.settings;
  const evaluation = evaluateLoad(offer, {
    plan,
    costProfile,
    broker: brokerQuery.data,
    region,
    now,
  });
  return { evaluation, plan, brokerQuery };
}
