import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Touchable } from '../../components/ui/index.js';
import { RADIUS, useTheme } from '../../styles/theme.js';
import { ListingPhoto } from './ListingPhoto.js';

export function ListingGallery({ listing }) {
  const { colors } = useTheme();
  const [pressedPhotoId, setPressedPhotoId] = useState();
  const { photoIds } = listing;
  if (photoIds.length === 0) return null;
  const selectedPhotoId = photoIds.includes(pressedPhotoId) ? pressedPhotoId : photoIds[0];
  return (
    <Stack gap="sm">
      <View accessible role="img" aria-label={`Photo of ${listing.title}`}>
        <ListingPhoto listing={listing} photoId={selectedPhotoId} style={styles.photo} />
      </View>
      {photoIds.length > 1 && (
        <Row wrap gap="xs" role="radiogroup" aria-label="Photos">
          {photoIds.map((photoId, index) => (
            <Touchable
              key={photoId}
              role="radio"
              aria-label={`Photo ${index + 1}`}
              aria-checked={photoId === selectedPhotoId}
              onPress={() => setPressedPhotoId(photoId)}
              style={[
                styles.option,
                { borderColor: photoId === selectedPhotoId ? colors.primary : colors.page },
              ]}
            >
              <ListingPhoto listing={listing} photoId={photoId} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3 },
  option: { borderWidth: 3, borderRadius: RADIUS.card },
  thumbnail: { width: 44, height: 44 },
});
