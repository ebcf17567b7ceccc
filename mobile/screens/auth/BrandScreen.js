import { Image, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import { AppText, Stack } from '../../components/ui/index.js';
import { SPACING, useTheme } from '../../styles/theme.js';

/** A navy page with the logo, for the screens that have no header. */
export function BrandScreen({ title, message, footer, children }) {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.brand }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="lg" style={styles.body}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <Stack gap="xs">
            <AppText variant="display" color="onBrand" role="heading">
              {title}
            </AppText>
            <AppText variant="heading" color="onBrandMuted">
              {message}
            </AppText>
          </Stack>
          {children}
        </Stack>
        <Stack gap="sm">{footer}</Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.xl },
  body: { flexGrow: 1, justifyContent: 'center' },
  logo: { width: 124, height: 84 },
});
