import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLinks } from '../../hooks/useLinks.js';
import { usePhotoRequest } from '../../hooks/usePhotoRecovery.js';
import { usePhotos } from '../../hooks/usePhotos.js';
import { Banner, Button, Row, Stack } from '../ui/index.js';

/** `recoveryTarget` says where `usePhotoRecovery` puts the photo if Android kills the app meanwhile. */
export function AddPhotoButtons({ onAdd, stampsPosition = true, recoveryTarget }) {
  const [, setRequest] = usePhotoRequest();
  const { takePhoto, pickPhoto } = usePhotos();
  const { openSettings } = useLinks();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function addPhoto(getPhoto) {
    await setRequest({ target: recoveryTarget, stampsPosition });
    const { photo, isDenied } = await getPhoto({ stampsPosition });
    setIsCameraDenied(Boolean(isDenied));
    if (photo) await onAdd(photo);
    await setRequest(undefined);
  }

  return (
    <Stack gap="sm">
      {isCameraDenied && (
        <Banner
          tone="warning"
          title="Camera access is off"
          message="Choose a photo from your library, or tap here to allow the camera."
          onPress={openSettings}
        />
      )}
      <Row wrap>
        <Button
          label="Take photo"
          icon="camera-outline"
          variant="secondary"
          onPress={() => addPhoto(takePhoto)}
          style={styles.button}
        />
        <Button
          label="Library"
          icon="images-outline"
          variant="secondary"
          onPress={() => addPhoto(pickPhoto)}
          style={styles.button}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
