import { Text } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../../styles/theme.js';

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the palette. */
export function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
