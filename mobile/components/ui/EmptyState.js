import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Stack } from './layout.js';

export function EmptyState({ icon, title, message, actionLabel, onAction }) {
  const { colors } = useTheme();
  return (
    <Stack style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.primarySurface }]}>
        <Icon name={icon} size={40} color="primary" />
      </View>
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      ) : null}
      {onAction && <Button label={actionLabel} onPress={onAction} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  icon: { padding: SPACING.lg, borderRadius: RADIUS.round },
});
