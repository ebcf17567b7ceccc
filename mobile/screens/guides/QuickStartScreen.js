import { planQuickStart } from '@haulworthy/domain';
import { AppText, Banner, Button, Card, Screen } from '../../components/ui/index.js';
import { QUICK_START_GUIDES } from '../../content/quickStart/index.js';
import { useGuideProgress } from '../../hooks/useGuideProgress.js';
import { useSettings } from '../../hooks/useSettings.js';
import { GuideSources } from './GuideSources.js';
import { Question } from './Question.js';
import { QuickStartChecklist, RouteSummary } from './QuickStartChecklist.js';

const QUESTIONS_STEP_INDEX = 0;
const CHECKLIST_STEP_INDEX = 1;

/** `plan` is undefined until a goal is chosen. */
function useQuickStart() {
  const guide = QUICK_START_GUIDES[useSettings().settings.region];
  const progress = useGuideProgress('quickStart');
  const { holdings = [], goal: [goal] = [] } = progress.answers;
  return {
    guide,
    progress,
    plan: goal in guide.goals ? planQuickStart(guide, { holdings, goal }) : undefined,
  };
}

const listQuestions = ({ goals, holdings }) => [
  { kind: 'single', code: 'goal', text: 'What do you want to do?', options: goals },
  {
    kind: 'multiple',
    code: 'holdings',
    text: 'What do you already have?',
    options: Object.fromEntries(holdings.map(({ code, label }) => [code, label])),
  },
];

export function QuickStartScreen({ navigation }) {
  const { guide, progress, plan } = useQuickStart();
  if (!plan || progress.stepIndex === QUESTIONS_STEP_INDEX) {
    return (
      <Screen
        key="questions"
        footer={
          <Button
            label="Show my steps"
            disabled={!plan}
            onPress={() => progress.setStepIndex(CHECKLIST_STEP_INDEX)}
          />
        }
      >
        <AppText variant="title" role="heading">
          Find your way to paid work
        </AppText>
        {listQuestions(guide).map((question) => (
          <Card key={question.code}>
            <Question question={question} progress={progress} />
          </Card>
        ))}
      </Screen>
    );
  }
  return (
    <Screen key="checklist">
      <RouteSummary route={plan.route} />
      {plan.interimRoute && (
        <Banner
          tone="success"
          icon="flash"
          title="Earn while you wait"
          message={plan.interimRoute.title}
          onPress={() => navigation.navigate('InterimRoute')}
        />
      )}
      <QuickStartChecklist route={plan.route} progress={progress} />
      <Button
        label="Change my answers"
        variant="secondary"
        onPress={() => progress.setStepIndex(QUESTIONS_STEP_INDEX)}
      />
      <GuideSources guide={guide} />
    </Screen>
  );
}

export function InterimRouteScreen() {
  const { guide, progress, plan } = useQuickStart();
  // Answers that sync from another phone can make the main route the fast one.
  const route = plan.interimRoute ?? plan.route;
  return (
    <Screen>
      <RouteSummary route={route} />
      <QuickStartChecklist route={route} progress={progress} />
      <GuideSources guide={guide} />
    </Screen>
  );
}
