import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';

export function NumberBadge({ number, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <AppText variant="badge" color="onSolid">
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
