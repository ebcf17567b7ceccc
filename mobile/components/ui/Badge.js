import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './layout.js';
import { TONE_ICONS } from './toneIcons.js';

export function Badge({ label, tone = 'muted', icon = TONE_ICONS[tone] }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}>
      <Icon name={icon} size={16} color={tone} />
      <AppText variant="badge" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  label: { flexShrink: 1 },
});
