import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { ConfirmProvider } from '../components/modal/ConfirmProvider.js';
import { ToastHost } from '../components/ui/ToastHost.js';
import { FONTS, ThemeContext, THEMES } from '../styles/theme.js';

// Each font file is one weight, and Android falls back to the system font if another is asked for.
const regular = { fontFamily: FONTS.regular, fontWeight: 'normal' };
const bold = { fontFamily: FONTS.bold, fontWeight: 'normal' };

const toNavigationTheme = ({ scheme, colors }) => ({
  dark: scheme === 'dark',
  fonts: { regular, medium: bold, bold, heavy: bold },
  // `card` and `text` colour the headers.
  colors: {
    ...DefaultTheme.colors,
    primary: colors.onBrand,
    background: colors.page,
    card: colors.brand,
    text: colors.onBrand,
    border: colors.brand,
  },
});

/** The theme, dialogs and toasts around a navigator. `themeName` is system, light or dark. */
export function NavigationRoot({ themeName = 'system', children, ...containerProps }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[themeName === 'system' ? systemScheme : themeName] ?? THEMES.light;
  return (
    <ThemeContext value={theme}>
      <ConfirmProvider>
        <NavigationContainer theme={toNavigationTheme(theme)} {...containerProps}>
          {children}
        </NavigationContainer>
      </ConfirmProvider>
      <ToastHost />
    </ThemeContext>
  );
}
