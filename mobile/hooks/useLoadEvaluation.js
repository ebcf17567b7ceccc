import { evaluateLoad } from '@haulworthy/domain';
import { useBroker } from './useBroker.js';
import { useCostProfile } from './useCostProfile.js';
import { useNow } from './useNow.js';
import { useSettings } from './useSettings.js';
import { useTripPlan } from './useTripPlan.js';

/**
 * Evaluates `offer` from the phone's records. Only `brokerQuery` needs signal. While `isPlanning`,
 * `evaluation` and `plan` are a draft, those of the previous offer, or absent.
 */
export function useLoadEvaluation(offer) {
  const now = useNow();
  const { region } = useSettings().settings;
  const { costProfile } = useCostProfile();
  const brokerQuery = useBroker(offer.brokerMc);
  const { offer: plannedOffer, plan, isDraft } = useTripPlan(offer) ?? {};
  const evaluation =
    plannedOffer &&
    evaluateLoad(plannedOffer, { plan, costProfile, broker: brokerQuery.data, region, now });
  return { evaluation, plan, isPlanning: isDraft || plannedOffer !== offer, brokerQuery };
}
