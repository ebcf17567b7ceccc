import { IS_OPERATOR } from './common.js';

const FOR_HIRE = { role: ['for_hire'] };
const GOODS = { code: 'goods', name: 'Goods in transit' };
const OWN_DAMAGE = { code: 'own_damage', name: 'Comprehensive vehicle cover' };
const PUBLIC_LIABILITY = { code: 'public_liability', name: 'Public liability' };

export const UK_COVERS = [
  {
    code: 'motor',
    name: 'Motor insurance for hire and reward',
    need: 'law',
    when: FOR_HIRE,
    reason:
      'You are paid to carry other people’s goods. Ordinary business use does not cover that.',
  },
  {
    code: 'motor',
    name: 'Motor insurance for your own goods',
    need: 'law',
    when: IS_OPERATOR,
    reason: 'Every vehicle on the road needs at least third-party cover for the way it is used.',
  },
  {
    code: 'employers_liability',
    name: 'Employers’ liability',
    limit: 'At least £5 million',
    need: 'law',
    when: { has_staff: ['yes'] },
    reason: 'You employ people. Some family firms are exempt, so ask.',
  },
  {
    ...GOODS,
    limit: '£1,300 a tonne',
    need: 'contract',
    when: { terms: ['rha'] },
    reason: 'RHA conditions make you liable up to this limit. Only RHA members may use them.',
  },
  {
    ...GOODS,
    limit: 'The limit in your customer’s terms',
    need: 'contract',
    when: { terms: ['customer'] },
    reason: 'Your customer’s terms make you liable for the load. Show them to the insurer.',
  },
  {
    ...GOODS,
    limit: 'Your most valuable load',
    need: 'contract',
    when: FOR_HIRE,
    reason:
      'Customers ask for it. Without agreed terms you can be liable for the load’s full value.',
  },
  {
    ...GOODS,
    need: 'optional',
    when: IS_OPERATOR,
    reason: 'Your motor policy does not pay for your own stock or tools.',
  },
  {
    code: 'cmr',
    name: 'CMR liability',
    limit: '8.33 Special Drawing Rights a kilo',
    need: 'contract',
    when: { ...FOR_HIRE, area: ['abroad'] },
    reason:
      'The CMR convention sets this liability on international loads. Check that your motor policy covers each country too.',
  },
  {
    ...OWN_DAMAGE,
    need: 'contract',
    when: { is_financed: ['yes'] },
    reason: 'A lender or hire firm requires its vehicle to be insured for damage and theft.',
  },
  {
    ...OWN_DAMAGE,
    need: 'optional',
    when: IS_OPERATOR,
    reason: 'Third-party cover pays nothing towards your own vehicle.',
  },
  {
    code: 'trailers',
    name: 'Cover for other people’s trailers',
    need: 'contract',
    when: { pulls_other_trailers: ['yes'] },
    reason: 'The owner will hold you liable for the trailer, coupled or not.',
  },
  {
    ...PUBLIC_LIABILITY,
    limit: 'The limit in the contract',
    need: 'contract',
    when: { needs_public_liability: ['yes'] },
    reason: 'A customer or site requires it for injury or damage while you load and deliver.',
  },
  {
    ...PUBLIC_LIABILITY,
    need: 'optional',
    when: IS_OPERATOR,
    reason: 'It pays for injury or damage that you cause away from the wheel.',
  },
  {
    code: 'hazardous',
    name: 'Dangerous goods extension',
    need: 'contract',
    when: { goods: ['hazardous'] },
    reason: 'Policies usually exclude dangerous goods until the insurer agrees to them.',
  },
  {
    code: 'chilled',
    name: 'Temperature extension',
    need: 'optional',
    when: { goods: ['chilled'] },
    reason: 'A load spoiled by a failed fridge unit is usually excluded.',
  },
  {
    code: 'valuable',
    name: 'High-risk goods extension',
    need: 'optional',
    when: { goods: ['valuable'] },
    reason: 'Policies often cap what they pay for goods that thieves target.',
  },
  {
    code: 'breakdown',
    name: 'Breakdown and replacement vehicle',
    need: 'optional',
    when: { can_pay_recovery: ['no'] },
    reason: 'It pays for recovery, and for a hire vehicle so that you keep earning.',
  },
  {
    code: 'income',
    name: 'Personal accident and sickness',
    need: 'optional',
    when: { has_savings: ['no'] },
    reason: 'It pays you while you cannot drive.',
  },
  {
    code: 'legal',
    name: 'Legal expenses',
    need: 'optional',
    when: { has_legal_help: ['no'] },
    reason: 'It pays a solicitor to defend your licence or recover your losses.',
  },
];
