import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText, Icon, Row } from '../ui/index.js';

/** The transparent padding makes the pin a 48 dp target. */
export function MapPin({ icon, text, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.target}>
      <Row
        gap="xs"
        style={[styles.pin, { backgroundColor: colors[tone], borderColor: colors.card }]}
      >
        {icon ? <Icon name={icon} size={18} color="onSolid" /> : null}
        {text ? (
          <AppText variant="badge" color="onSolid" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {text}
          </AppText>
        ) : null}
      </Row>
    </View>
  );
}

export function OriginDot() {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.brand }]} />
  );
}

const styles = StyleSheet.create({
  target: { padding: 6 },
  pin: {
    minWidth: 36,
    height: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm - 1,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  dot: { width: 22, height: 22, borderWidth: 5, borderRadius: RADIUS.round },
});
