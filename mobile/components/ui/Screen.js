import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../styles/theme.js';
import { FieldScrollView } from './FieldScrollView.js';

/** A page that does not scroll, clear of the keyboard and the home bar, with an optional footer. */
export function ScreenFrame({ footer, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}>
          {footer}
        </View>
      ) : null}
      {!hasTabBar && (
        <View
          style={{ height: insets.bottom, backgroundColor: footer ? colors.card : colors.page }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

/** A scrolling page. `footer` holds its main action. */
export function Screen({ footer, scrollRef, children }) {
  return (
    <ScreenFrame footer={footer}>
      <FieldScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {children}
      </FieldScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
});
