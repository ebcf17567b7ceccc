import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './layout.js';
import { Touchable } from './Touchable.js';

/**
 * A row inside a card. `children` go below the subtitle. `leading` and `trailing` go beside the
 * text, or above and below it at a large text size.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'primary',
  leading,
  trailing,
  children,
  onPress,
  ...props
}) {
  const isStacked = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <Icon name={icon} size={26} color={iconColor} /> : null}
      {!isStacked && leading}
      <Stack gap="xs" fill>
        {isStacked && leading ? <Row>{leading}</Row> : null}
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isStacked && trailing ? <Row>{trailing}</Row> : null}
      </Stack>
      {!isStacked && trailing}
      {onPress && <Icon name="chevron-forward" size={20} color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
