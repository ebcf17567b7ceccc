import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Stack } from './layout.js';
import { Touchable } from './Touchable.js';

/** A row inside a card. `children` go below the subtitle; `leading` and `trailing` beside it. */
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
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...props}>
      {icon ? <Icon name={icon} size={26} color={iconColor} /> : leading}
      <Stack gap="xs" fill>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Stack>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={20} color="muted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
