import { UK_STEPS } from './ukSteps.js';

const HGV_HOLDINGS = ['hgv_licence', 'cpc', 'driver_card'];
const QUALIFICATION_STEPS = ['car_licence', 'hgv_medical', 'hgv_tests', 'cpc', 'driver_card'];
const AGENCY_STEPS = ['vault', 'check_code', 'agencies', 'first_shift', 'inspect', 'hours'];
const VAN_STEPS = ['van', 'insurance', 'vault', 'couriers', 'price_load', 'first_job', 'tax'];
const O_LICENCE_STEPS = [
  'transport_manager',
  'operating_centre',
  'funds',
  'o_licence',
  'advert',
  'grant',
];
const OWNER_STEPS = ['lorry', 'insurance', 'deadlines', 'price_load', 'inspect', 'first_job'];

export const UK_QUICK_START = {
  reviewDate: '2027-01-07',
  scope: 'For Great Britain. Nobody can promise you work.',
  links: [
    { label: 'GOV.UK: become a lorry driver', url: 'https://www.gov.uk/become-lorry-bus-driver' },
    {
      label: 'GOV.UK: being an operator',
      url: 'https://www.gov.uk/being-a-goods-vehicle-operator',
    },
  ],
  holdings: [
    { code: 'car_licence', label: 'Car licence' },
    { code: 'hgv_licence', label: 'HGV licence', implies: ['car_licence'] },
    { code: 'cpc', label: 'Driver CPC card' },
    { code: 'driver_card', label: 'Tachograph driver card' },
    { code: 'van', label: 'A van' },
    { code: 'o_licence', label: 'Standard O-licence' },
  ],
  goals: { employed: 'Drive a lorry for a firm', van: 'Run my own van', owner: 'Run my own lorry' },
  steps: UK_STEPS,
  routes: [
    {
      code: 'agency',
      goal: 'employed',
      requires: HGV_HOLDINGS,
      pace: 'fast',
      title: 'Agency lorry driving',
      summary:
        'You drive on the operator’s licence and insurance, so there is nothing to apply for.',
      stepCodes: AGENCY_STEPS,
    },
    {
      code: 'van',
      goal: 'van',
      requires: ['car_licence'],
      pace: 'fast',
      title: 'Van courier work',
      summary:
        'A van up to 3.5 tonnes needs no O-licence for work inside the UK. You can start once it is insured.',
      stepCodes: VAN_STEPS,
    },
    {
      code: 'mate',
      pace: 'fast',
      title: 'Driver’s mate shifts',
      summary: 'Loading and delivering beside a driver needs no licence.',
      stepCodes: ['agencies', 'first_shift'],
    },
    {
      code: 'qualify',
      goal: 'employed',
      pace: 'slow',
      title: 'Qualify to drive a lorry',
      summary:
        'You need the HGV licence, the CPC card and the driver card before your first shift. A new licence takes weeks or months.',
      stepCodes: [...QUALIFICATION_STEPS, ...AGENCY_STEPS],
    },
    {
      code: 'van_unlicensed',
      goal: 'van',
      pace: 'slow',
      title: 'Get a licence, then a van',
      summary: 'Lessons and the wait for a driving test usually take months.',
      stepCodes: ['car_licence', ...VAN_STEPS],
    },
    {
      code: 'owner_licensed',
      goal: 'owner',
      requires: ['o_licence'],
      pace: 'slow',
      title: 'Put your O-licence to work',
      summary:
        'You have the O-licence. You still need a qualified driver, an insured lorry and a customer.',
      stepCodes: [...QUALIFICATION_STEPS, ...OWNER_STEPS],
    },
    {
      code: 'owner',
      goal: 'owner',
      pace: 'slow',
      title: 'Get your own O-licence',
      summary: 'A decision takes about 7 weeks, and you cannot haul with your own lorry before it.',
      stepCodes: [...QUALIFICATION_STEPS, ...O_LICENCE_STEPS, ...OWNER_STEPS],
    },
  ],
};
