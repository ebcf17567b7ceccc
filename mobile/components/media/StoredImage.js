import { getErrorMessage } from '@haulworthy/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useFileUri } from '../../hooks/useFileUri.js';
import { SPACING, useTheme } from '../../styles/theme.js';
import { AppText, Spinner } from '../ui/index.js';

/** Shows the file `fileId`. `apiPath` is where to fetch a file that belongs to another user. */
export function StoredImage({ fileId, apiPath, label, contentFit = 'cover', style }) {
  const { colors } = useTheme();
  const { data: uri, error } = useFileUri(fileId, apiPath);
  if (uri) {
    // The file is already on disk, and a cached copy would outlive the account.
    return (
      <Image
        source={{ uri }}
        recyclingKey={fileId}
        cachePolicy="memory"
        accessible
        accessibilityLabel={label}
        contentFit={contentFit}
        style={style}
      />
    );
  }
  return (
    <View style={[style, styles.placeholder, { backgroundColor: colors.mutedSurface }]}>
      {error ? (
        <AppText variant="caption" color="muted" align="center">
          {getErrorMessage(error)}
        </AppText>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
});
