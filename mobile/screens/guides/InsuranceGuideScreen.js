import { evaluateQuestionnaire } from '@haulworthy/domain';
import { AppText, Badge, Button, Card, Screen } from '../../components/ui/index.js';
import { INSURANCE_GUIDES } from '../../content/insurance/index.js';
import { useGuideProgress } from '../../hooks/useGuideProgress.js';
import { useSettings } from '../../hooks/useSettings.js';
import { GuideSources } from './GuideSources.js';
import { InsuranceResult } from './InsuranceResult.js';
import { InsuranceStep } from './InsuranceStep.js';
import { NumberedList } from './NumberedList.js';

const OUTLINE = [
  'Answer questions about your work, vehicles and loads.',
  'See what the law requires, what contracts require and what is optional.',
  'Send one checklist to insurers for quotes.',
];

/** Step 0 is the introduction, and the result follows the last step of questions. */
export function InsuranceGuideScreen() {
  const guide = INSURANCE_GUIDES[useSettings().settings.region];
  const progress = useGuideProgress('insurance');
  const { stepIndex } = progress;
  const { steps, answers } = evaluateQuestionnaire(guide.steps, progress.answers);

  if (stepIndex > steps.length)
    return <InsuranceResult guide={guide} steps={steps} answers={answers} progress={progress} />;
  if (stepIndex > 0)
    return <InsuranceStep key={stepIndex} steps={steps} answers={answers} progress={progress} />;
  return (
    <Screen footer={<Button label="Start" onPress={() => progress.setStepIndex(1)} />}>
      <Card>
        <AppText variant="title" role="heading">
          Which insurance do you need?
        </AppText>
        <Badge tone="primary" icon="time-outline" label="About 20 minutes" />
        <NumberedList texts={OUTLINE} />
        <AppText color="muted">
          Have your vehicle details and contracts nearby. Each answer is saved, so you can stop and
          come back.
        </AppText>
      </Card>
      <GuideSources guide={guide} />
    </Screen>
  );
}
