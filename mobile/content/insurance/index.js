// A question's `kind` is single, multiple or text. Steps, questions, covers and checklist items can
// have a `when` condition; see domain/guides/questionnaire.js.
import { CHECKLIST } from './common.js';
import { UK_COVERS } from './ukCovers.js';
import { UK_STEPS } from './ukSteps.js';
import { US_COVERS } from './usCovers.js';
import { US_STEPS } from './usSteps.js';

export const COVER_NEED_LABELS = {
  law: 'Required by law',
  contract: 'Required by contract',
  optional: 'Optional',
};

export const INSURANCE_GUIDES = {
  UK_EU: {
    reviewDate: '2027-01-07',
    scope: 'For Great Britain. Your contracts and the policy wording decide.',
    links: [
      { label: 'GOV.UK: vehicle insurance', url: 'https://www.gov.uk/vehicle-insurance' },
      {
        label: 'GOV.UK: employers’ liability',
        url: 'https://www.gov.uk/employers-liability-insurance',
      },
    ],
    steps: UK_STEPS,
    covers: UK_COVERS,
    checklist: CHECKLIST,
  },
  US: {
    reviewDate: '2027-01-07',
    scope: 'Federal minimums. Your state and your contracts can ask for more.',
    links: [
      {
        label: 'FMCSA: insurance filings',
        url: 'https://www.fmcsa.dot.gov/registration/insurance-filing-requirements',
      },
      {
        label: 'Federal minimum limits',
        url: 'https://www.ecfr.gov/current/title-49/section-387.9',
      },
    ],
    steps: US_STEPS,
    covers: US_COVERS,
    checklist: CHECKLIST,
  },
};
