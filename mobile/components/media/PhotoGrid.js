import { formatPhotoStamp } from '@haulworthy/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../hooks/useSettings.js';
import { RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { useIsLargeText } from '../../styles/useIsLargeText.js';
import { Dialog } from '../modal/Dialog.js';
import { AppText, IconButton, Touchable } from '../ui/index.js';
import { StoredImage } from './StoredImage.js';

/**
 * Two columns of stamped photos; a tap opens one. `getApiPath(fileId)` locates another user's.
 * Stamps are in `timeZone`, by default the home-base zone.
 */
export function PhotoGrid({ photos, onRemove, getApiPath, timeZone }) {
  const { colors } = useTheme();
  const { settings } = useSettings();
  const [openPhoto, setOpenPhoto] = useState();
  const width = useIsLargeText() ? '100%' : '48.5%';
  if (photos.length === 0) return null;
  const format = { region: settings.region, timeZone: timeZone ?? settings.timeZone };
  const getSource = ({ fileId }) => ({ fileId, apiPath: getApiPath?.(fileId) });
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.fileId} style={[styles.card, { width, borderColor: colors.border }]}>
          <Touchable aria-label={`View photo ${index + 1}`} onPress={() => setOpenPhoto(photo)}>
            <StoredImage {...getSource(photo)} style={styles.thumbnail} />
            {photo.at ? (
              <AppText variant="caption" color="muted" style={styles.stamp}>
                {formatPhotoStamp(photo, format)}
              </AppText>
            ) : null}
          </Touchable>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              label={`Remove photo ${index + 1}`}
              color="danger"
              onPress={() => onRemove(photo)}
              style={[styles.removeButton, { backgroundColor: colors.card }]}
            />
          )}
        </View>
      ))}
      {openPhoto && (
        <Dialog title="Photo" onClose={() => setOpenPhoto(undefined)}>
          <StoredImage
            {...getSource(openPhoto)}
            label="Photo"
            contentFit="contain"
            style={styles.photo}
          />
          {openPhoto.at ? (
            <AppText color="muted">{formatPhotoStamp(openPhoto, format)}</AppText>
          ) : null}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  thumbnail: { width: '100%', aspectRatio: 4 / 3 },
  stamp: { padding: SPACING.sm },
  removeButton: { position: 'absolute', top: 0, right: 0, borderBottomLeftRadius: RADIUS.card },
  photo: { width: '100%', aspectRatio: 3 / 4 },
});
