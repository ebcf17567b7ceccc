import {
  canUndoStatusChange,
  formatDuration,
  formatDutyStatus,
  formatTime,
  isImplausiblyLong,
  MINUTE_MS,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { AppText, Banner, Button, ListRow, Row, Stack } from '../../components/ui/index.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { useHours } from '../../hooks/useHours.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useSettings } from '../../hooks/useSettings.js';

/** The status under way, with its undo, or a question when it has lasted implausibly long. */
export function CurrentStatus() {
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { currentEntry, now } = useHours();
  const { entries } = useDutyEntries();
  const { undoStatusChange } = useDutyActions();
  const [confirmedEntryId, setConfirmedEntryId] = useLocalValue('confirmedLongEntryId');
  if (!currentEntry) return <AppText color="muted">Tap what you are doing now.</AppText>;

  const status = formatDutyStatus(currentEntry);
  const duration = formatDuration(
    Math.max(0, Date.parse(now) - Date.parse(currentEntry.start)) / MINUTE_MS,
  );
  if (
    confirmedEntryId !== currentEntry.id &&
    isImplausiblyLong(currentEntry, { ...settings, now })
  ) {
    return (
      <Stack gap="sm">
        <Banner
          tone="warning"
          title="Did you forget to tap?"
          message={`You have been on ${status} for ${duration}.`}
        />
        <Row wrap>
          <Button label="Yes, fix it" onPress={() => navigation.navigate('BackdateStatus')} />
          <Button
            label="No, it is right"
            variant="text"
            onPress={() => setConfirmedEntryId(currentEntry.id)}
          />
        </Row>
      </Stack>
    );
  }
  return (
    <ListRow
      title={`Now: ${status}`}
      subtitle={`${duration}, since ${formatTime(currentEntry.start, settings)}`}
      trailing={
        canUndoStatusChange(entries, currentEntry, now) && (
          <Button
            label="Undo"
            icon="arrow-undo-outline"
            variant="text"
            onPress={undoStatusChange}
          />
        )
      }
    />
  );
}
