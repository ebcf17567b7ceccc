import { createGuideProgress, fromStoredAnswers, toStoredAnswers } from '@haulworthy/domain';
import { xor } from 'es-toolkit';
import { useDatabase } from '../context/database.js';
import { useRecords } from './useRecords.js';
import { useSettings } from './useSettings.js';

/** The saved step, answers and ticks of `guide` (quickStart or insurance) in the user's region. */
export function useGuideProgress(guide) {
  const { records } = useDatabase();
  const initialProgress = createGuideProgress(guide, useSettings().settings.region);
  const progress =
    useRecords('guideProgress').find(({ id }) => id === initialProgress.id) ?? initialProgress;

  const updateProgress = (getFields) =>
    records.update('guideProgress', initialProgress.id, (stored = initialProgress) => ({
      ...stored,
      ...getFields(stored),
    }));

  const updateAnswer = (code, getValues) =>
    updateProgress((stored) => {
      const answers = fromStoredAnswers(stored.answers);
      return { answers: toStoredAnswers({ ...answers, [code]: getValues(answers[code] ?? []) }) };
    });

  return {
    stepIndex: progress.stepIndex,
    answers: fromStoredAnswers(progress.answers),
    tickedCodes: progress.tickedCodes,
    setStepIndex: (stepIndex) => updateProgress(() => ({ stepIndex })),
    setAnswer: (code, values) => updateAnswer(code, () => values),
    toggleAnswer: (code, value) => updateAnswer(code, (values) => xor(values, [value])),
    toggleTick: (code) =>
      updateProgress(({ tickedCodes }) => ({ tickedCodes: xor(tickedCodes, [code]) })),
  };
}
