import { Pressable, StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '../../styles/theme.js';

/** The base of every control: a role, a minimum size and pressed feedback. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
