import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { FieldScrollView } from '../ui/FieldScrollView.js';
import { AppText, IconButton, Row } from '../ui/index.js';
import { ToastHost } from '../ui/ToastHost.js';

// While a Modal fades out, iOS refuses to present another dialog, a picker or a share sheet.
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

/** A centred dialog, shown while mounted. On iOS a second dialog opens only from inside the first. */
export function Dialog({ title, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.overlay }]}
      >
        <View style={[styles.dialog, margins, { backgroundColor: colors.card }]}>
          <Row style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
          </Row>
          <FieldScrollView contentContainerStyle={styles.content}>{children}</FieldScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'center' },
  dialog: { flexShrink: 1, marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  header: { paddingLeft: SPACING.lg, padding: SPACING.xs },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
