import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText, Icon, Row } from '../ui/index.js';

// Larger text would cover the map. The list shows the same facts at any text size.
const TEXT_PROPS = { color: 'onSolid', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** The transparent padding makes the pin a 48 dp target. */
export function MapPin({ icon, text, note, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.pin, { backgroundColor: colors[tone], borderColor: colors.card }]}>
        <Row gap="xs">
          {icon ? <Icon name={icon} size={18} color="onSolid" /> : null}
          {text ? (
            <AppText variant="badge" {...TEXT_PROPS}>
              {text}
            </AppText>
          ) : null}
        </Row>
        {note ? (
          <AppText style={styles.note} {...TEXT_PROPS}>
            {note}
          </AppText>
        ) : null}
      </View>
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
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: 18,
  },
  note: { fontSize: 12, lineHeight: 15 },
  dot: { width: 22, height: 22, borderWidth: 5, borderRadius: RADIUS.round },
});
