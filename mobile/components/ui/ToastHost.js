import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { moveToastToNextHost } from '../../hooks/toast.js';
import { CARD_SHADOW, RADIUS, SPACING } from '../../styles/theme.js';
import { Banner } from './Banner.js';

const renderToast = ({ type, text1 }) => (
  <View style={styles.toast}>
    <Banner tone={type} title={text1} />
  </View>
);

const TOAST_CONFIG = { primary: renderToast, success: renderToast, danger: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => moveToastToNextHost, []);
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.xs} />;
}

const styles = StyleSheet.create({
  toast: { width: '92%', borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
});
