import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, THEMES, useTheme } from '../../styles/theme.js';
import { AppText, Stack } from '../ui/index.js';
import { StoredImage } from './StoredImage.js';

/** Renders nothing without `fileId`, which a signer's account deletion removes. */
export function SignatureImage({ fileId, signerName, caption, getApiPath }) {
  const { colors } = useTheme();
  if (!fileId) return null;
  return (
    <Stack gap="xs">
      <View style={[styles.frame, { borderColor: colors.border }]}>
        <StoredImage
          fileId={fileId}
          apiPath={getApiPath?.(fileId)}
          label={`Signature of ${signerName}`}
          contentFit="contain"
          style={styles.image}
        />
      </View>
      <AppText variant="caption" color="muted">
        {signerName} · {caption}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The ink is black, so the background is light in both themes.
  frame: {
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    backgroundColor: THEMES.light.colors.card,
  },
  image: { width: '100%', height: 64 },
});
