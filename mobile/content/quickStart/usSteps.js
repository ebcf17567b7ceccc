import { COMMON_STEPS } from './commonSteps.js';

const INSURANCE_LINK = { label: 'Open Insurance Guide', route: 'InsuranceGuide' };

export const US_STEPS = {
  ...COMMON_STEPS,
  license: {
    title: 'Get a regular driver’s license',
    detail: 'You need it before a commercial learner’s permit.',
    provides: 'license',
  },
  medical_card: {
    title: 'Pass the DOT physical',
    detail: 'Use an examiner on the National Registry.',
    provides: 'medical_card',
    link: { label: 'FMCSA: find an examiner', url: 'https://nationalregistry.fmcsa.dot.gov' },
  },
  permit: {
    title: 'Get a commercial learner’s permit',
    detail: 'Take the knowledge tests in your home state.',
    provides: 'cdl',
  },
  training: {
    title: 'Finish training and pass the skills test',
    detail: 'The school must be on FMCSA’s registry.',
    provides: 'cdl',
    link: { label: 'FMCSA: find a school', url: 'https://tpr.fmcsa.dot.gov' },
  },
  clearinghouse: {
    title: 'Register with the Clearinghouse',
    detail: 'A carrier needs your consent there before you drive.',
    link: { label: 'FMCSA: Clearinghouse', url: 'https://clearinghouse.fmcsa.dot.gov' },
  },
  carriers: {
    title: 'Apply to carriers and driver agencies',
    detail: 'Have your work history ready, and ask when the next orientation is.',
  },
  drug_test: {
    title: 'Take the drug test',
    detail: 'You cannot drive until the carrier has a negative result.',
  },
  staffing: {
    title: 'Sign up with local staffing agencies',
    detail: 'Ask for dock or driver helper shifts. Bring ID and proof that you may work.',
  },
  first_shift: {
    title: 'Accept a first shift',
    detail: 'Get the hourly rate in writing, and ask if the firm pays for CDL training.',
  },
  truck: {
    title: 'Buy or lease a truck',
    detail: 'It needs a current annual inspection.',
    provides: 'truck',
    link: { label: 'Open Lease & Hire', route: 'Leases' },
  },
  lease: {
    title: 'Sign a written lease with a carrier',
    detail: 'Read the pay, every deduction, the escrow and how to leave.',
  },
  leased_insurance: {
    title: 'Insure what the carrier does not',
    detail: 'That is usually bobtail or non-trucking liability, and damage to your truck.',
    link: INSURANCE_LINK,
  },
  entity: {
    title: 'Form the business and get an EIN',
    detail: 'Use the same name and address on every filing.',
    provides: 'authority',
  },
  authority: {
    title: 'Apply for a USDOT number and authority',
    detail: 'The fee is $300. A 10-day protest period follows.',
    provides: 'authority',
    link: { label: 'FMCSA: registration', url: 'https://www.fmcsa.dot.gov/registration' },
  },
  filings: {
    title: 'Have your insurance and BOC-3 filed',
    detail: 'Both are due within 20 days after your application is published.',
    provides: 'authority',
    link: INSURANCE_LINK,
  },
  ucr: {
    title: 'Register for UCR',
    detail: 'It renews by December 31 each year.',
    link: { label: 'UCR: register', url: 'https://www.ucr.gov' },
  },
  plates: {
    title: 'File Form 2290, then get IRP plates and IFTA',
    detail: 'Form 2290 applies from 55,000 lb. Your state wants proof of it for plates.',
    link: { label: 'IRS: Form 2290', url: 'https://www.irs.gov/forms-pubs/about-form-2290' },
  },
  drug_program: {
    title: 'Join a drug testing consortium',
    detail: 'Take your own test and register with the Clearinghouse as an employer.',
  },
  active: {
    title: 'Check that your authority is active',
    detail: 'Do not haul before it is. New carriers get a safety audit within 12 months.',
    link: { label: 'Open Carrier Check', route: 'CarrierCheck' },
  },
  brokers: {
    title: 'Set up with brokers',
    detail: 'Many want an authority that is 30 to 180 days old, so ask first.',
  },
};
