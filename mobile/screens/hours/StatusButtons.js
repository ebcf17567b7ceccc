import { DUTY_STATUS_LABELS, DUTY_STATUSES } from '@haulworthy/domain';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { STATUS_ICONS } from '../../components/hours/statusIcons.js';
import { AppText, Icon, Row, Touchable } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDutyActions } from '../../hooks/useDutyActions.js';
import { useDutyEntries } from '../../hooks/useDutyEntries.js';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';

const MAX_SINGLE_ROW_FONT_SCALE = 1.05;

export function StatusButtons() {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : 'auto';
  const { currentEntry } = useDutyEntries();
  const { run } = useAction(useDutyActions().changeStatus);
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Duty status" style={styles.row}>
      {DUTY_STATUSES.map((status) => {
        const isCurrent = status === currentEntry?.status;
        const color = isCurrent ? 'onSolid' : 'primary';
        const statusQualifier = isCurrent ? currentEntry.statusQualifier : undefined;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={DUTY_STATUS_LABELS[status]}
            aria-checked={isCurrent}
            onPress={() => run({ status, statusQualifier })}
            style={[
              styles.button,
              { flexBasis, backgroundColor: isCurrent ? colors.primary : colors.primarySurface },
            ]}
          >
            <Icon name={STATUS_ICONS[status]} size={26} color={color} />
            <AppText variant="badge" align="center" color={color}>
              {DUTY_STATUS_LABELS[status]}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
  },
});
