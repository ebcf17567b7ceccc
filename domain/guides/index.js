export {
  createGuideProgress,
  fromStoredAnswers,
  MAX_GUIDE_ANSWER_LENGTH,
  toStoredAnswers,
} from './progress.js';
export * from './questionnaire.js';
export * from './quickStart.js';
