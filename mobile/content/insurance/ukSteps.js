import {
  createMultipleQuestion,
  createSingleQuestion,
  createTextQuestion,
  createYesNoQuestion,
  DRIVERS_STEP,
  HISTORY_STEP,
  IS_OPERATOR,
  RISKS_STEP,
  VEHICLE_QUESTIONS,
} from './common.js';

export const UK_STEPS = [
  {
    title: 'Your work',
    intro: 'Who owns the goods decides which kind of motor policy you need.',
    questions: [
      createSingleQuestion('role', 'How do you work?', {
        for_hire: 'I carry other people’s goods',
        own_goods: 'I carry only my own goods',
        employed: 'I drive for a firm or agency',
      }),
      createSingleQuestion(
        'business',
        'How is the business set up?',
        { sole: 'Sole trader', partnership: 'Partnership', company: 'Limited company' },
        IS_OPERATOR,
      ),
    ],
  },
  {
    title: 'Your vehicles',
    intro: 'Use what each would cost to replace today, not what you paid.',
    when: IS_OPERATOR,
    questions: [
      createSingleQuestion('weight', 'How heavy is the largest?', {
        light: 'Up to 3.5 tonnes',
        medium: 'Up to 7.5 tonnes',
        heavy: 'Over 7.5 tonnes',
      }),
      ...VEHICLE_QUESTIONS,
    ],
  },
  {
    title: 'Where you go',
    intro: 'A policy applies only in the countries that it names.',
    when: IS_OPERATOR,
    questions: [
      createSingleQuestion('area', 'How far do you travel?', {
        local: 'Locally',
        national: 'Across the UK',
        abroad: 'Into Europe',
      }),
      createSingleQuestion('parking', 'Where do you park overnight?', {
        yard: 'Locked yard',
        truck_stop: 'Truck stops',
        road: 'On the road',
      }),
      createTextQuestion('mileage', 'How many miles a year?', 'An estimate for each vehicle.'),
    ],
  },
  {
    title: 'What you carry',
    intro: 'Motor insurance never pays for the load.',
    when: IS_OPERATOR,
    questions: [
      createMultipleQuestion('goods', 'Which goods do you carry?', {
        general: 'General freight',
        chilled: 'Chilled or frozen',
        valuable: 'Alcohol, tobacco or electronics',
        hazardous: 'Dangerous goods',
        household: 'Removals',
      }),
      createTextQuestion('load_value', 'What is your most valuable load worth?'),
    ],
  },
  {
    title: 'Your contracts',
    intro: 'Have your terms and your customers’ contracts to hand.',
    when: { role: ['for_hire'] },
    questions: [
      createSingleQuestion('terms', 'Which terms do you carry under?', {
        rha: 'RHA conditions',
        customer: 'The customer’s terms',
        none: 'None, or not sure',
      }),
      createYesNoQuestion(
        'needs_public_liability',
        'Does a customer or site ask for public liability?',
      ),
    ],
  },
  DRIVERS_STEP,
  HISTORY_STEP,
  RISKS_STEP,
];
