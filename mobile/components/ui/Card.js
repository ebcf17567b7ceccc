import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './layout.js';
import { Touchable } from './Touchable.js';

/** With `onPress` the whole card is one control, so it must hold no other. */
export function Card({ title, onPress, children, style, ...props }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }, style]}
      {...props}
    >
      {title ? (
        <Row>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {onPress && <Icon name="chevron-forward" size={20} color="muted" />}
        </Row>
      ) : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  title: { flex: 1 },
});
