import { IS_OPERATOR } from './common.js';

const IS_CARRIER = { role: ['for_hire', 'own_goods'] };
const FOR_HIRE_INTERSTATE = { role: ['for_hire'], area: ['interstate'] };
const LIABILITY = { code: 'liability', name: 'Commercial auto liability', need: 'law' };
const HAZMAT_LIABILITY = {
  ...LIABILITY,
  limit: 'At least $1,000,000',
  reason: 'This is the federal minimum for oil and most hazardous materials.',
};
const CARGO = { code: 'cargo', name: 'Motor truck cargo' };
const PHYSICAL_DAMAGE = { code: 'physical_damage', name: 'Physical damage' };
const GENERAL_LIABILITY = { code: 'general_liability', name: 'General liability' };

export const US_COVERS = [
  {
    ...LIABILITY,
    limit: '$5,000,000 for most such loads',
    when: { ...IS_CARRIER, hazmat: ['high'] },
    reason:
      'High-hazard loads have the highest federal minimum. Give the insurer each class and quantity.',
  },
  { ...HAZMAT_LIABILITY, when: { ...IS_CARRIER, weight: ['heavy'], hazmat: ['bulk'] } },
  {
    ...HAZMAT_LIABILITY,
    when: { ...IS_CARRIER, weight: ['heavy'], hazmat: ['packaged'], area: ['interstate'] },
  },
  {
    ...LIABILITY,
    limit: 'At least $750,000',
    when: { ...FOR_HIRE_INTERSTATE, weight: ['heavy'] },
    reason:
      'This is the federal minimum for general freight. Your insurer files form BMC-91 or BMC-91X.',
  },
  {
    ...LIABILITY,
    limit: 'At least $300,000',
    when: FOR_HIRE_INTERSTATE,
    reason:
      'This is the federal minimum under 10,001 lb. Tell the insurer about any hazardous load.',
  },
  {
    ...LIABILITY,
    limit: 'Your state’s minimum',
    when: IS_CARRIER,
    reason: 'No federal minimum applies to this work, so your state sets it.',
  },
  {
    code: 'household',
    name: 'Household goods cargo',
    limit: '$5,000 a vehicle and $10,000 an event',
    need: 'law',
    when: { ...FOR_HIRE_INTERSTATE, goods: ['household'] },
    reason: 'Interstate movers must have it. Your insurer files form BMC-34.',
  },
  {
    code: 'workers_compensation',
    name: 'Workers’ compensation',
    need: 'law',
    when: { has_staff: ['yes'] },
    reason: 'Nearly every state requires it of employers. Check the rule in yours.',
  },
  {
    code: 'broker_liability',
    name: 'Auto liability at the broker limit',
    limit: 'Usually $1,000,000',
    need: 'contract',
    when: { uses_brokers: ['yes'], hazmat: ['none', 'packaged', 'bulk'] },
    reason: 'Most brokers ask for this limit. It is the same liability policy, not a second one.',
  },
  {
    ...CARGO,
    limit: 'Usually $100,000',
    need: 'contract',
    when: { uses_brokers: ['yes'] },
    reason: 'Brokers require it. Buy more if a load is worth more.',
  },
  {
    ...CARGO,
    limit: 'Your most valuable load',
    need: 'contract',
    when: { role: ['for_hire'] },
    reason: 'You are liable for the load, and shippers ask for proof that you can pay.',
  },
  {
    ...CARGO,
    need: 'optional',
    when: { role: ['own_goods'] },
    reason: 'Auto liability does not pay for your own goods.',
  },
  {
    code: 'bobtail',
    name: 'Bobtail or non-trucking liability',
    need: 'contract',
    when: { role: ['leased'] },
    reason:
      'Your lease says which. Bobtail covers driving without a trailer, and non-trucking covers personal use.',
  },
  {
    ...PHYSICAL_DAMAGE,
    need: 'contract',
    when: { is_financed: ['yes'] },
    reason: 'A lender or lessor requires its truck to be insured for damage and theft.',
  },
  {
    ...PHYSICAL_DAMAGE,
    need: 'optional',
    when: IS_OPERATOR,
    reason: 'Liability pays nothing toward your own truck.',
  },
  {
    code: 'trailers',
    name: 'Trailer interchange or non-owned trailer',
    need: 'contract',
    when: { pulls_other_trailers: ['yes'] },
    reason: 'The owner will hold you liable for the trailer.',
  },
  {
    ...GENERAL_LIABILITY,
    limit: 'The limit in the contract',
    need: 'contract',
    when: { needs_general_liability: ['yes'] },
    reason: 'A customer or facility requires it for injury or damage on its premises.',
  },
  {
    ...GENERAL_LIABILITY,
    need: 'optional',
    when: IS_CARRIER,
    reason: 'It pays for injury or damage that you cause away from the wheel.',
  },
  {
    code: 'chilled',
    name: 'Reefer breakdown',
    need: 'optional',
    when: { ...IS_CARRIER, goods: ['chilled'] },
    reason: 'Cargo policies usually exclude a load spoiled by a failed unit.',
  },
  {
    code: 'valuable',
    name: 'High-theft cargo endorsement',
    need: 'optional',
    when: { ...IS_CARRIER, goods: ['valuable'] },
    reason: 'Cargo policies often cap what they pay for goods that thieves target.',
  },
  {
    code: 'breakdown',
    name: 'Towing and rental reimbursement',
    need: 'optional',
    when: { can_pay_recovery: ['no'] },
    reason: 'It pays for the tow, and for a rental so that you keep earning.',
  },
  {
    code: 'income',
    name: 'Occupational accident or disability',
    need: 'optional',
    when: { has_savings: ['no'] },
    reason: 'It pays you while you cannot drive.',
  },
  {
    code: 'legal',
    name: 'Legal plan',
    need: 'optional',
    when: { has_legal_help: ['no'] },
    reason: 'It pays a lawyer to contest a citation that threatens your CDL.',
  },
];
