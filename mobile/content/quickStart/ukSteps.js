import { COMMON_STEPS } from './commonSteps.js';

const linkToGovUk = (label, path) => ({
  label: `GOV.UK: ${label}`,
  url: `https://www.gov.uk/${path}`,
});

export const UK_STEPS = {
  ...COMMON_STEPS,
  car_licence: {
    title: 'Get a full car licence',
    detail: 'You need it for a van, and before any lorry training.',
    provides: 'car_licence',
    link: linkToGovUk('learn to drive', 'learn-to-drive-a-car'),
  },
  hgv_medical: {
    title: 'Take the medical and apply for a provisional',
    detail: 'A doctor fills in form D4, which goes to DVLA.',
    provides: 'hgv_licence',
    link: linkToGovUk('become a lorry driver', 'become-lorry-bus-driver'),
  },
  hgv_tests: {
    title: 'Pass the lorry theory and driving tests',
    detail: 'Ask employers first: some pay for the training.',
    provides: 'hgv_licence',
  },
  cpc: {
    title: 'Get your Driver CPC card',
    detail: 'New drivers take tests. Returning drivers take training.',
    provides: 'cpc',
    link: linkToGovUk('Driver CPC', 'driver-cpc-training'),
  },
  driver_card: {
    title: 'Apply for a tachograph driver card',
    detail: 'Wait for it to arrive before you take a shift.',
    provides: 'driver_card',
    link: linkToGovUk('driver card', 'apply-driver-digital-tachograph-card'),
  },
  check_code: {
    title: 'Get a licence check code',
    detail: 'An agency uses it to see your categories and points.',
    link: linkToGovUk('share your licence', 'view-driving-licence'),
  },
  agencies: {
    title: 'Sign up with two or three agencies',
    detail: 'Take proof of your right to work, your National Insurance number and bank details.',
  },
  first_shift: {
    title: 'Accept a first shift',
    detail: 'Get the hourly rate and any deductions in writing. Bring boots and a hi-vis vest.',
  },
  van: {
    title: 'Hire or buy a van up to 3.5 tonnes',
    detail: 'Check that a hire agreement allows courier work.',
    provides: 'van',
    link: { label: 'Open Lease & Hire', route: 'Leases' },
  },
  insurance: {
    title: 'Get hire and reward insurance',
    detail: 'Ordinary business use does not cover paid carriage.',
    link: { label: 'Open Insurance Guide', route: 'InsuranceGuide' },
  },
  couriers: {
    title: 'Join a courier firm or freight exchange',
    detail: 'They will ask for your licence and insurance.',
  },
  tax: {
    title: 'Tell HMRC that you are trading',
    detail: 'Keep every receipt from the first day.',
    link: linkToGovUk('Self Assessment', 'register-for-self-assessment'),
  },
  transport_manager: {
    title: 'Appoint a transport manager',
    detail: 'You or someone you hire must hold the Transport Manager CPC.',
    provides: 'o_licence',
  },
  operating_centre: {
    title: 'Arrange a yard and maintenance',
    detail: 'You need an operating centre and someone to do safety inspections.',
    provides: 'o_licence',
  },
  funds: {
    title: 'Show that you have the funds',
    detail: 'A standard licence needs £8,000 for one lorry and £4,500 for each extra one.',
    provides: 'o_licence',
  },
  o_licence: {
    title: 'Apply for a standard O-licence',
    detail: 'Apply 9 weeks ahead. In 2023 the fees were £257 to apply and £401 on issue.',
    provides: 'o_licence',
    link: linkToGovUk('apply', 'apply-vehicle-operator-licence'),
  },
  advert: {
    title: 'Advertise in a local newspaper',
    detail: 'It must appear within 21 days before or after you apply.',
    provides: 'o_licence',
  },
  grant: {
    title: 'Wait for the licence',
    detail: 'You cannot operate until a full or interim licence is granted.',
    provides: 'o_licence',
  },
  lorry: {
    title: 'Get a lorry and add it to your licence',
    detail: 'Have it inspected before its first use.',
    link: { label: 'Open Lease & Hire', route: 'Leases' },
  },
};
