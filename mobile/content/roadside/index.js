import { UK_ROADSIDE_GUIDE } from './uk.js';
import { US_ROADSIDE_GUIDE } from './us.js';

export const ROADSIDE_GUIDES = { UK_EU: UK_ROADSIDE_GUIDE, US: US_ROADSIDE_GUIDE };
