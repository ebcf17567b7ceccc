import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/index.js';
import { useListingPhotoSource } from '../../hooks/useListings.js';
import { RADIUS, useTheme } from '../../styles/theme.js';

const KIND_ICONS = {
  tractor: 'truck',
  rigid: 'truck',
  trailer: 'trailer',
  equipment: 'cube-outline',
};

/**
 * Shows the icon of the listing's kind until the photo has loaded, and when there is no `photoId`.
 * Browsed photos go to the image cache, which evicts; StoredImage would keep each one for good.
 */
export function ListingPhoto({ listing, photoId, style }) {
  const { colors } = useTheme();
  const source = useListingPhotoSource(listing.id, photoId);
  // A cached copy of the user's own photo would outlive the account.
  const cachePolicy = listing.isOwn ? 'memory' : 'disk';
  return (
    <View style={[styles.frame, { backgroundColor: colors.mutedSurface }, style]}>
      <Icon name={KIND_ICONS[listing.kind]} size={36} color="muted" />
      {source && (
        <Image
          source={source}
          cachePolicy={cachePolicy}
          recyclingKey={source.uri}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
});
