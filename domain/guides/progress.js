import { array, object } from 'yup';
import { REGIONS } from '../accounts/regions.js';
import { defineChoice, defineInteger, defineText } from '../values/fields.js';

export const MAX_GUIDE_ANSWER_LENGTH = 300;

// The ids are fixed, so that all of a user's phones edit one record for each guide and region.
const PROGRESS_IDS = {
  quickStart: {
    UK_EU: '00000000-0000-0000-0000-000000000001',
    US: '00000000-0000-0000-0000-000000000002',
  },
  insurance: {
    UK_EU: '00000000-0000-0000-0000-000000000003',
    US: '00000000-0000-0000-0000-000000000004',
  },
};

const defineCode = () => defineText('Code', 40).required();

const answerSchema = object({
  code: defineCode(),
  values: array(defineText('Answer', MAX_GUIDE_ANSWER_LENGTH).required()).max(20).required(),
});

export const guideProgressSchema = object({
  guide: defineChoice('Guide', Object.keys(PROGRESS_IDS)).required(),
  region: defineChoice('Region', REGIONS).required(),
  stepIndex: defineInteger('Step', 100).required(),
  answers: array(answerSchema.noUnknown().required()).label('Answers').max(100).required(),
  tickedCodes: array(defineCode()).label('Ticks').max(100).required(),
});

/** `guide` is quickStart or insurance. */
export const createGuideProgress = (guide, region) => ({
  id: PROGRESS_IDS[guide][region],
  guide,
  region,
  stepIndex: 0,
  answers: [],
  tickedCodes: [],
});

/** Converts `{ [question code]: values }` to the stored `answers`. */
export const toStoredAnswers = (answers) =>
  Object.entries(answers).map(([code, values]) => ({ code, values }));

export const fromStoredAnswers = (storedAnswers) =>
  Object.fromEntries(storedAnswers.map(({ code, values }) => [code, values]));
