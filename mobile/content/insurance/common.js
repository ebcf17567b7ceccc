/** The condition for everyone but an employed driver. */
export const IS_OPERATOR = { role: ['for_hire', 'leased', 'own_goods'] };

export const createSingleQuestion = (code, text, options, when) => ({
  kind: 'single',
  code,
  text,
  options,
  when,
});

export const createYesNoQuestion = (code, text, when) =>
  createSingleQuestion(code, text, { yes: 'Yes', no: 'No' }, when);

export const createMultipleQuestion = (code, text, options) => ({
  kind: 'multiple',
  code,
  text,
  options,
});

export const createTextQuestion = (code, text, hint) => ({ kind: 'text', code, text, hint });

export const VEHICLE_QUESTIONS = [
  createYesNoQuestion('is_financed', 'Is any vehicle financed, leased or rented?'),
  createYesNoQuestion('pulls_other_trailers', 'Do you pull trailers that belong to someone else?'),
  createTextQuestion(
    'vehicles',
    'Which vehicles need insuring?',
    'Year, make, model and value of each.',
  ),
  createTextQuestion('start_date', 'When should the insurance start?'),
];

export const DRIVERS_STEP = {
  title: 'Your drivers',
  intro: 'Experience moves the price more than almost anything else.',
  when: IS_OPERATOR,
  questions: [
    createYesNoQuestion('has_staff', 'Do you employ anyone, even part time?'),
    createSingleQuestion('experience', 'How long has the newest driver driven for a living?', {
      new: 'Under 2 years',
      some: '2 to 5 years',
      long: 'Over 5 years',
    }),
    createTextQuestion('drivers', 'Who will drive?', 'Name and age of each driver.'),
  ],
};

export const HISTORY_STEP = {
  title: 'Your record',
  intro: 'Tell the insurer everything. Leaving something out can void the policy.',
  when: IS_OPERATOR,
  questions: [
    createYesNoQuestion('has_claims', 'Any accidents or claims in the last 5 years?'),
    {
      ...createTextQuestion('claims', 'What happened?', 'Date, fault and cost of each.'),
      when: { has_claims: ['yes'] },
    },
    createYesNoQuestion('has_convictions', 'Any driving convictions or points?'),
    {
      ...createTextQuestion(
        'convictions',
        'Which convictions?',
        'Driver, date and penalty of each.',
      ),
      when: { has_convictions: ['yes'] },
    },
    createYesNoQuestion('was_refused', 'Has an insurer ever refused you or ended your policy?'),
  ],
};

export const RISKS_STEP = {
  title: 'If things go wrong',
  intro:
    'Optional insurance is worth buying only for a loss that you could not pay yourself. Insurers do not see these answers.',
  isPrivate: true,
  questions: [
    createYesNoQuestion('has_savings', 'Could you manage 3 months without working?'),
    createYesNoQuestion(
      'can_pay_recovery',
      'Could you pay for a tow and a rental tomorrow?',
      IS_OPERATOR,
    ),
    createYesNoQuestion('has_legal_help', 'Do you get legal help from a union or association?'),
  ],
};

export const CHECKLIST = [
  { code: 'identity', text: 'Photo ID and driving record for each driver' },
  { code: 'earnings', text: 'Proof of what you earn', when: { has_savings: ['no'] } },
  { code: 'business', text: 'Business name, address and operator number', when: IS_OPERATOR },
  { code: 'vehicles', text: 'Registration, VIN and value of each vehicle', when: IS_OPERATOR },
  { code: 'claims', text: 'Claims history from your last insurer', when: IS_OPERATOR },
  {
    code: 'finance',
    text: 'The finance, lease or rental agreement',
    when: { is_financed: ['yes'] },
  },
  {
    code: 'contracts',
    text: 'The insurance clauses of your contracts',
    when: { role: ['for_hire', 'leased'] },
  },
  { code: 'theft', text: 'Ask: is theft from an unattended vehicle covered?', when: IS_OPERATOR },
  { code: 'exclusions', text: 'Ask: what is excluded, and what do I pay on a claim?' },
];
