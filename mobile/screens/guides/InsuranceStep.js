import { isAnswerMissing } from '@haulworthy/domain';
import { useState } from 'react';
import {
  AppText,
  Banner,
  Button,
  Card,
  ProgressBar,
  Row,
  Screen,
  Stack,
} from '../../components/ui/index.js';
import { Question } from './Question.js';

export function InsuranceStep({ steps, answers, progress }) {
  const { stepIndex, setStepIndex } = progress;
  const { title, intro, questions } = steps[stepIndex - 1];
  const [isSubmitted, setIsSubmitted] = useState(false);
  const unansweredQuestions = questions.filter((question) => isAnswerMissing(question, answers));
  const isComplete = unansweredQuestions.length === 0;

  const footer = (
    <>
      {isSubmitted && !isComplete && (
        <Banner tone="danger" message="Answer the marked questions." />
      )}
      <Row>
        <Button label="Previous" variant="secondary" onPress={() => setStepIndex(stepIndex - 1)} />
        <Stack fill>
          <Button
            label={stepIndex === steps.length ? 'See my result' : 'Next'}
            onPress={() => (isComplete ? setStepIndex(stepIndex + 1) : setIsSubmitted(true))}
          />
        </Stack>
      </Row>
    </>
  );
  // The first step's answers decide how many steps follow.
  const position = stepIndex === 1 ? 'Step 1' : `Step ${stepIndex} of ${steps.length}`;
  return (
    <Screen footer={footer}>
      <Stack gap="xs">
        <AppText variant="caption" color="muted">
          {position}
        </AppText>
        <ProgressBar label="Progress" fraction={(stepIndex - 1) / steps.length} />
      </Stack>
      <Stack gap="xs">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="muted">{intro}</AppText>
      </Stack>
      {questions.map((question) => (
        <Card key={question.code}>
          <Question
            question={question}
            progress={progress}
            error={
              isSubmitted && unansweredQuestions.includes(question)
                ? 'Choose an answer.'
                : undefined
            }
          />
        </Card>
      ))}
    </Screen>
  );
}
