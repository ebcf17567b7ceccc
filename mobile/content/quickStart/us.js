import { US_STEPS } from './usSteps.js';

const QUALIFICATION_STEPS = ['license', 'medical_card', 'permit', 'training'];
const COMPANY_STEPS = ['vault', 'clearinghouse', 'carriers', 'drug_test', 'inspect', 'hours'];
const LEASED_STEPS = [
  'truck',
  'vault',
  'clearinghouse',
  'lease',
  'drug_test',
  'leased_insurance',
  'inspect',
  'first_job',
];
const OWNER_STEPS = [
  ...QUALIFICATION_STEPS,
  'entity',
  'authority',
  'truck',
  'filings',
  'ucr',
  'plates',
  'drug_program',
  'active',
  'deadlines',
  'brokers',
  'price_load',
  'first_job',
];

export const US_QUICK_START = {
  reviewDate: '2027-01-07',
  scope: 'For interstate work. Nobody can promise you a job.',
  links: [
    {
      label: 'FMCSA: getting a CDL',
      url: 'https://www.fmcsa.dot.gov/registration/commercial-drivers-license',
    },
    { label: 'FMCSA: registration', url: 'https://www.fmcsa.dot.gov/registration' },
  ],
  holdings: [
    { code: 'license', label: 'Regular driver’s license' },
    { code: 'cdl', label: 'CDL', implies: ['license'] },
    { code: 'medical_card', label: 'Medical card' },
    { code: 'truck', label: 'A truck' },
    { code: 'authority', label: 'Active operating authority' },
  ],
  goals: {
    employed: 'Drive for a carrier',
    leased: 'Lease my truck to a carrier',
    owner: 'Run under my own authority',
  },
  steps: US_STEPS,
  routes: [
    {
      code: 'leased',
      goal: 'leased',
      requires: ['cdl', 'medical_card', 'truck'],
      pace: 'bestCase',
      title: 'Lease on to a carrier',
      summary:
        'You haul under the carrier’s authority. The drug test result and orientation often take longer than 72 hours.',
      stepCodes: LEASED_STEPS,
    },
    {
      code: 'company',
      goal: 'employed',
      requires: ['cdl', 'medical_card'],
      pace: 'bestCase',
      title: 'Company driving',
      summary:
        'The carrier supplies the truck and the authority. The drug test result and orientation often take longer than 72 hours.',
      stepCodes: COMPANY_STEPS,
    },
    {
      code: 'dock',
      pace: 'fast',
      title: 'Dock or driver helper shifts',
      summary: 'Loading and delivering beside a driver needs no CDL.',
      stepCodes: ['staffing', 'first_shift'],
    },
    {
      code: 'qualify',
      goal: 'employed',
      pace: 'slow',
      title: 'Qualify to drive a truck',
      summary:
        'You need a CDL and a medical card before a carrier can hire you. A new CDL takes weeks.',
      stepCodes: [...QUALIFICATION_STEPS, ...COMPANY_STEPS],
    },
    {
      code: 'leased_unready',
      goal: 'leased',
      pace: 'slow',
      title: 'Get ready to lease on',
      summary: 'A carrier signs you once you have a CDL, a medical card and a truck.',
      stepCodes: [...QUALIFICATION_STEPS, ...LEASED_STEPS],
    },
    {
      code: 'owner_authorized',
      goal: 'owner',
      requires: ['authority'],
      pace: 'slow',
      title: 'Put your authority to work',
      summary: 'You have the authority. Plates, a drug test and broker setup still take time.',
      stepCodes: OWNER_STEPS,
    },
    {
      code: 'owner',
      goal: 'owner',
      pace: 'slow',
      title: 'Get your own authority',
      summary: 'It takes 3 to 8 weeks, and you cannot haul under it until it is active.',
      stepCodes: OWNER_STEPS,
    },
  ],
};
