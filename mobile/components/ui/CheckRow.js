import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { SPACING } from '../../styles/theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Stack } from './layout.js';
import { Touchable } from './Touchable.js';

export function CheckRow({ label, hint, isChecked, onChange }) {
  const { run } = useAction(onChange);
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(isChecked)}
      onPress={() => run(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={30}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
      <Stack gap="none" fill>
        <AppText variant="label">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
