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

export const US_STEPS = [
  {
    title: 'Your work',
    intro: 'Whose authority you run under decides who buys the liability policy.',
    questions: [
      createSingleQuestion('role', 'How do you work?', {
        for_hire: 'Under my own authority',
        leased: 'Leased on to a carrier',
        own_goods: 'I haul only my own goods',
        employed: 'I am a company driver',
      }),
      createSingleQuestion(
        'business',
        'How is the business set up?',
        { sole: 'Sole proprietor', partnership: 'Partnership', company: 'LLC or corporation' },
        IS_OPERATOR,
      ),
    ],
  },
  {
    title: 'Your vehicles',
    intro: 'Use what each would cost to replace today, not what you paid.',
    when: IS_OPERATOR,
    questions: [
      createSingleQuestion('weight', 'What is the highest weight rating, with a trailer?', {
        light: 'Under 10,001 lb',
        heavy: '10,001 lb or more',
      }),
      ...VEHICLE_QUESTIONS,
    ],
  },
  {
    title: 'Where you go',
    intro: 'A load that starts or ends in another state is interstate, even if your leg is not.',
    when: IS_OPERATOR,
    questions: [
      createSingleQuestion('area', 'Where does your freight travel?', {
        intrastate: 'Inside one state',
        interstate: 'Between states',
      }),
      createSingleQuestion('parking', 'Where do you park overnight?', {
        yard: 'Locked yard',
        truck_stop: 'Truck stops',
        road: 'On the street',
      }),
      createTextQuestion(
        'mileage',
        'How many miles a year, and how far from home?',
        'An estimate for each truck.',
      ),
    ],
  },
  {
    title: 'What you haul',
    intro:
      'Hazardous materials raise the legal minimum. High-hazard means explosives, poison gas, highway-route radioactive loads, or hazardous substances and gases in large tanks.',
    when: IS_OPERATOR,
    questions: [
      createSingleQuestion('hazmat', 'Do you haul hazardous materials?', {
        none: 'None',
        packaged: 'Packaged oil or other hazmat',
        bulk: 'Oil or other hazmat in bulk',
        high: 'High-hazard loads',
      }),
      createMultipleQuestion('goods', 'Which other goods do you haul?', {
        general: 'General freight',
        chilled: 'Refrigerated',
        valuable: 'Alcohol, tobacco or electronics',
        household: 'Household moves',
      }),
      createTextQuestion('load_value', 'What is your most valuable load worth?'),
    ],
  },
  {
    title: 'Your contracts',
    intro: 'Have your broker and shipper agreements at hand.',
    when: { role: ['for_hire'] },
    questions: [
      createYesNoQuestion('uses_brokers', 'Will you take loads from brokers?'),
      createYesNoQuestion(
        'needs_general_liability',
        'Does a customer or facility ask for general liability?',
      ),
    ],
  },
  DRIVERS_STEP,
  HISTORY_STEP,
  RISKS_STEP,
];
