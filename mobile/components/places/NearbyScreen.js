import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAdapters } from '../../context/adapters.js';
import { SPACING } from '../../styles/theme.js';
import { Banner, Button, Card, QueryState, Row, ScreenFrame, Spinner, Stack } from '../ui/index.js';
import { AttributionLink } from './AttributionLink.js';
import { OriginButton } from './OriginButton.js';
import { TownSearch } from './TownSearch.js';

const LOCATION_ERROR_TITLES = {
  denied: 'Location is off',
  unavailable: 'Your phone cannot find its position',
};

function PendingSearch({ nearby }) {
  if (!nearby.placeFile) return <QueryState query={nearby.placeFileQuery} />;
  if (!nearby.locationError) return <Spinner />;
  return (
    <>
      <Banner
        icon="location-outline"
        title={LOCATION_ERROR_TITLES[nearby.locationError]}
        message="Type a town to search from."
      />
      <Card>
        <TownSearch nearby={nearby} />
      </Card>
    </>
  );
}

/**
 * A page that searches from the phone's position or a typed town. It shows `controls`, and `list`
 * or the optional `map`, once `nearby`, a result of `useNearby`, is ready.
 */
export function NearbyScreen({ nearby, controls, list, map, opensOnMap = false, footer }) {
  const hasMap = Boolean(useAdapters().MapView && map);
  const [isMapShown, setIsMapShown] = useState(hasMap && opensOnMap);
  return (
    <ScreenFrame footer={footer}>
      <Row spread style={styles.originRow}>
        <OriginButton nearby={nearby} />
        {hasMap && nearby.isReady && (
          <Button
            variant="text"
            icon={isMapShown ? 'list' : 'map-outline'}
            label={isMapShown ? 'List' : 'Map'}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        )}
      </Row>
      {nearby.isReady ? (
        // A new origin starts the list at its top, and the map at that origin.
        <Stack key={nearby.town?.id} gap="none" fill>
          {controls && (
            <Stack gap="sm" style={styles.controls}>
              {controls}
            </Stack>
          )}
          {isMapShown ? map : list}
          {isMapShown && <AttributionLink sources={nearby.placeFile.sources} />}
        </Stack>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.pending}>
          <PendingSearch nearby={nearby} />
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  originRow: { minHeight: 52, paddingLeft: SPACING.lg },
  controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  pending: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
