import {
  formatDuration,
  formatDutyRemarks,
  formatDutyStatus,
  formatEntryTimes,
  MINUTE_MS,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { STATUS_ICONS } from '../../components/hours/statusIcons.js';
import { AppText, Badge, ListRow } from '../../components/ui/index.js';
import { useClockSelector } from '../../hooks/useClockSelector.js';

/** Without `day`, the times carry their date. */
export function EntryRow({ entry, day, format }) {
  const navigation = useNavigation();
  const duration = useClockSelector((now) =>
    formatDuration(Math.max(0, Date.parse(entry.end ?? now) - Date.parse(entry.start)) / MINUTE_MS),
  );
  return (
    <ListRow
      icon={STATUS_ICONS[entry.status]}
      title={`${formatDutyStatus(entry)}, ${duration}`}
      subtitle={formatEntryTimes(entry, day, format)}
      onPress={() => navigation.navigate('DutyEntry', { entryId: entry.id })}
    >
      {formatDutyRemarks(entry) ? (
        <AppText variant="caption">{formatDutyRemarks(entry)}</AppText>
      ) : null}
      {entry.editedReason ? <Badge icon="create-outline" label="Corrected" /> : null}
    </ListRow>
  );
}
