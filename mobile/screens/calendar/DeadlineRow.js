import { getDeadlineTitle, toDateTime } from '@haulworthy/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, ListRow } from '../../components/ui/index.js';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { describeDue } from './describeDue.js';

function DateTile({ date, tone }) {
  const { colors } = useTheme();
  const dateTime = toDateTime(date, 'UTC');
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Surface`] }]}>
      <AppText variant="title" color={tone}>
        {dateTime.day}
      </AppText>
      <AppText variant="badge" color={tone}>
        {dateTime.toFormat('LLL yyyy')}
      </AppText>
    </View>
  );
}

export function DeadlineRow({ deadline, vehicle, region, today, onPress }) {
  const due = describeDue(deadline.dueDate, today);
  return (
    <ListRow
      leading={<DateTile date={deadline.dueDate} tone={due.tone} />}
      title={getDeadlineTitle(deadline, region)}
      subtitle={vehicle?.reg}
      onPress={onPress}
    >
      <Badge {...due} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', minWidth: 74, padding: SPACING.xs, borderRadius: RADIUS.input },
});
