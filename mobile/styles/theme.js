import { createContext, use } from 'react';
import { PALETTES } from './palettes.js';

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { input: 8, card: 10, round: 999 };
export const MIN_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.6;
export const CARD_SHADOW = '0 1px 3px rgba(20, 24, 50, 0.12)';

export const FONTS = { regular: 'Barlow_500Medium', bold: 'Barlow_700Bold' };

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 42, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  label: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  caption: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  badge: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
};

export const THEMES = {
  light: { scheme: 'light', colors: PALETTES.light },
  dark: { scheme: 'dark', colors: PALETTES.dark },
};

export const ThemeContext = createContext(THEMES.light);

export const useTheme = () => use(ThemeContext);
