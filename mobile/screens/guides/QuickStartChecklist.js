import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, CheckRow, ProgressBar } from '../../components/ui/index.js';
import { GuideLink } from './GuideLink.js';

const PACE_BADGES = {
  fast: { tone: 'success', label: 'Work possible in 72 hours' },
  bestCase: { tone: 'primary', label: '72 hours at best' },
  slow: { tone: 'warning', label: 'Takes longer than 72 hours', icon: 'time' },
};

export function RouteSummary({ route }) {
  return (
    <Card title={route.title}>
      <Badge {...PACE_BADGES[route.pace]} />
      <AppText>{route.summary}</AppText>
    </Card>
  );
}

export function QuickStartChecklist({ route, progress }) {
  const { steps } = route;
  // Routes share ticks only within a goal: insuring a van does not insure a lorry.
  const getTickCode = (step) => `${route.goal ?? route.code}/${step.code}`;
  const isTicked = (step) => progress.tickedCodes.includes(getTickCode(step));
  const tickedCount = steps.filter(isTicked).length;
  return (
    <Card title={`${tickedCount} of ${steps.length} steps done`}>
      <ProgressBar label="Steps done" fraction={tickedCount / steps.length} />
      {steps.map((step, index) => (
        <View key={step.code}>
          <CheckRow
            label={`${index + 1}. ${step.title}`}
            hint={step.detail}
            isChecked={isTicked(step)}
            onChange={() => progress.toggleTick(getTickCode(step))}
          />
          {step.link && (
            <View style={styles.link}>
              <GuideLink {...step.link} />
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

// The margin aligns a link with the label of the CheckRow above it.
const styles = StyleSheet.create({ link: { marginLeft: 42 } });
