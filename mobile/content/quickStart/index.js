// A route's `pace` says whether it reaches paid work in 72 hours: fast, bestCase or slow. A step
// that `provides` something that the driver holds is left out.
import { UK_QUICK_START } from './uk.js';
import { US_QUICK_START } from './us.js';

export const QUICK_START_GUIDES = { UK_EU: UK_QUICK_START, US: US_QUICK_START };
