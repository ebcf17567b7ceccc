// `answers` is `{ [question code]: values }`. A condition, `when`, has the same shape, and holds if
// each question that it names was answered with one of its values.
import { uniqBy } from 'es-toolkit';

const meetsCondition = (answers, when = {}) =>
  Object.entries(when).every(([code, values]) =>
    answers[code]?.some((value) => values.includes(value)),
  );

/** Returns the `steps` and `answers` that apply. An answer to a hidden question is left out. */
export function evaluateQuestionnaire(allSteps, allAnswers) {
  const answers = {};
  const steps = [];
  for (const step of allSteps) {
    if (!meetsCondition(answers, step.when)) continue;
    const questions = [];
    for (const question of step.questions) {
      if (!meetsCondition(answers, question.when)) continue;
      questions.push(question);
      answers[question.code] = allAnswers[question.code] ?? [];
    }
    steps.push({ ...step, questions });
  }
  return { steps, answers };
}

/** Only a question with a single choice must be answered. */
export const isAnswerMissing = ({ code, kind }, answers) =>
  kind === 'single' && answers[code].length === 0;

/** Returns the answer in the user's words, or empty text. */
export const formatAnswer = ({ code, options }, answers) =>
  answers[code].map((value) => (options ? options[value] : value)).join('; ');

/** Returns the items that apply. Of those that share a `code`, the first that applies wins. */
export const selectApplicableItems = (items, answers) =>
  uniqBy(
    items.filter(({ when }) => meetsCondition(answers, when)),
    ({ code }) => code,
  );
