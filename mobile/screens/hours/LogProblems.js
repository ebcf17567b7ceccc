import {
  DAY_MS,
  DUTY_STATUS_LABELS,
  formatCount,
  formatDuration,
  formatEntryTimes,
  formatInfringementGrade,
  formatInfringementHeading,
  MINUTE_MS,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getInfringementTone } from '../../components/hours/InfringementRow.js';
import { AppText, Banner, Button, Card, ListRow, Row, Stack } from '../../components/ui/index.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useHours } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';
import { SetupBanner } from './SetupBanner.js';

const MAX_GAP_COUNT = 10;
const FILL_STATUSES = ['rest', 'other'];

function GapRow({ gap }) {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { fillGap } = useDutyActions();
  const minutes = Math.ceil((Date.parse(gap.end) - Date.parse(gap.start)) / MINUTE_MS);
  return (
    <Stack gap="xs">
      <ListRow
        icon="warning"
        iconColor="warning"
        title={`${formatDuration(minutes)} not logged`}
        subtitle={formatEntryTimes(gap, undefined, settings)}
        onPress={() => navigation.navigate('DutyEntry', gap)}
      />
      <Row wrap>
        {FILL_STATUSES.map((status) => (
          <Button
            key={status}
            label={`It was ${DUTY_STATUS_LABELS[status].toLowerCase()}`}
            variant="secondary"
            style={styles.fillButton}
            onPress={() => fillGap(gap, status)}
          />
        ))}
      </Row>
    </Stack>
  );
}

/** What needs the driver's attention before the remaining times can be trusted. */
export function LogProblems() {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { gaps, conflicts, infringements, now } = useHours();
  const recentInfringements = infringements.filter(
    ({ at }) => Date.parse(now) - Date.parse(at) < DAY_MS,
  );
  const worstInfringement =
    recentInfringements.findLast((item) => getInfringementTone(item) === 'danger') ??
    recentInfringements.at(-1);
  const conflict = conflicts.at(-1);
  return (
    <>
      {worstInfringement && (
        <Banner
          tone={getInfringementTone(worstInfringement)}
          title={formatInfringementHeading(worstInfringement)}
          message={formatInfringementGrade(worstInfringement)}
          onPress={() =>
            navigation.navigate('Infringement', {
              id: worstInfringement.id,
              date: worstInfringement.date,
            })
          }
        />
      )}
      <SetupBanner />
      {conflict && (
        <Banner
          tone="warning"
          title="Two entries overlap"
          message={`${formatEntryTimes(conflict, undefined, settings)}. Driving and work count until you correct one.`}
          onPress={() => navigation.navigate('DutyDay', { date: conflict.date })}
        />
      )}
      {gaps.length > 0 && (
        <Card title="Unlogged time">
          {gaps
            .slice(-MAX_GAP_COUNT)
            .reverse()
            .map((gap) => (
              <GapRow key={gap.start} gap={gap} />
            ))}
          {gaps.length > MAX_GAP_COUNT && (
            <AppText color="muted">
              {formatCount(gaps.length - MAX_GAP_COUNT, 'earlier gap')} will follow.
            </AppText>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fillButton: { flexGrow: 1 } });
