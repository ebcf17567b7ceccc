import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../styles/theme.js';
import { Icon, ListRow, Stack } from './ui/index.js';

/** One step of a timeline, joined by a line to the next. Other props go to its ListRow. */
export function TimelineItem({ icon, tone = 'primary', isLast, children, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: colors[`${tone}Surface`] }]}>
          <Icon name={icon} size={20} color={tone} />
        </View>
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <Stack gap="sm" fill style={!isLast && styles.content}>
        <ListRow {...rowProps} />
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: { padding: SPACING.sm, borderRadius: RADIUS.round },
  line: { flex: 1, width: 2 },
  content: { paddingBottom: SPACING.lg },
});
