import { Text } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../../styles/theme.js';

// At twice its size, a figure such as "2 h 23 min" does not fit the width of a small phone.
const MAX_FONT_SCALES = { display: 1.4 };

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the palette. */
export function AppText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
