import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Supercluster from 'supercluster';
import { useAdapters } from '../../context/adapters.js';
import { CARD_SHADOW, RADIUS, SPACING, useTheme } from '../../styles/theme.js';
import { Dialog } from '../modal/Dialog.js';
import { Banner, IconButton, Stack } from '../ui/index.js';
import { TONE_ICONS } from '../ui/toneIcons.js';
import { MapPin, OriginDot } from './MapPin.js';
import { getViewportBounds, getZoomLevel, moveViewport, TILE_SIZE } from './viewport.js';

const MAX_CLUSTER_ZOOM = 18;

function createClusterIndex(pins) {
  const clusterIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: 60,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ pin }) => ({ hazardCount: pin.isHazard ? 1 : 0 }),
    reduce(total, { hazardCount }) {
      total.hazardCount += hazardCount;
    },
  });
  return clusterIndex.load(
    pins.map((pin) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [pin.item.lng, pin.item.lat] },
      properties: { pin },
    })),
  );
}

/**
 * A pin is `{ item, label, icon, text, note, tone, isHazard }`, where `item` has `id`, `lat` and `lng`.
 * A cluster shows that it holds a hazard. `children` are laid over the top of the map.
 */
export function ClusterMap({
  title,
  origin,
  viewport,
  onViewportChange,
  pins,
  isPartial,
  renderDetails,
  children,
}) {
  const { MapView } = useAdapters();
  const { colors, scheme } = useTheme();
  const { width } = useWindowDimensions();
  const mapRef = useRef();
  const [initialViewport] = useState(viewport);
  const [selectedIds, setSelectedIds] = useState([]);
  const clusterIndex = useMemo(() => createClusterIndex(pins), [pins]);
  const zoom = Math.min(getZoomLevel(viewport, width), MAX_CLUSTER_ZOOM);
  const selectedItems = pins.map(({ item }) => item).filter(({ id }) => selectedIds.includes(id));

  const moveMap = (position, zoomLevelCount) =>
    mapRef.current.animateToRegion(moveViewport(viewport, position, zoomLevelCount));

  /** Zooms in until the cluster splits, or lists its pins if they are at one position. */
  function openCluster(clusterId, position) {
    const expansionZoom = clusterIndex.getClusterExpansionZoom(clusterId);
    if (expansionZoom <= MAX_CLUSTER_ZOOM) return moveMap(position, expansionZoom - zoom);
    const leaves = clusterIndex.getLeaves(clusterId, Infinity);
    return setSelectedIds(leaves.map(({ properties }) => properties.pin.item.id));
  }

  function toPinMarker({ item, label, icon, text, note, tone, isHazard }) {
    return {
      id: item.id,
      lat: item.lat,
      lng: item.lng,
      label,
      zIndex: isHazard ? 2 : 1,
      view: <MapPin icon={icon} text={text} note={note} tone={tone} />,
      onPress: () => setSelectedIds([item.id]),
    };
  }

  function toClusterMarker({ geometry, properties }) {
    const [lng, lat] = geometry.coordinates;
    const { cluster_id: clusterId, point_count: count, hazardCount } = properties;
    const hasHazard = hazardCount > 0;
    const hazardProps = hasHazard && { tone: 'danger', icon: TONE_ICONS.danger };
    return {
      id: `cluster ${lat} ${lng}`,
      lat,
      lng,
      label: hasHazard ? `Group of ${count}, with a warning` : `Group of ${count}`,
      zIndex: hasHazard ? 2 : 1,
      view: <MapPin text={`×${count}`} {...hazardProps} />,
      onPress: () => openCluster(clusterId, { lat, lng }),
    };
  }

  const { lat, lng } = origin;
  const markers = [
    { id: 'origin', lat, lng, label: 'Searching from here', zIndex: 0, view: <OriginDot /> },
    ...clusterIndex
      .getClusters(getViewportBounds(viewport), zoom)
      .map((feature) =>
        feature.properties.cluster ? toClusterMarker(feature) : toPinMarker(feature.properties.pin),
      ),
  ];

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialViewport={initialViewport}
        onViewportChange={onViewportChange}
        markers={markers}
        scheme={scheme}
      />
      <Stack gap="sm" style={styles.overlay}>
        {children}
        {isPartial && <Banner tone="warning" title="Zoom in to see them all" />}
      </Stack>
      <IconButton
        icon="locate"
        label="Reset map"
        onPress={() => mapRef.current.animateToRegion(moveViewport(initialViewport, origin))}
        style={[styles.resetButton, { backgroundColor: colors.card }]}
      />
      {selectedItems.length > 0 && (
        <Dialog title={title} onClose={() => setSelectedIds([])}>
          {selectedItems.map((item) => (
            <View key={item.id}>{renderDetails(item)}</View>
          ))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  overlay: { padding: SPACING.sm, pointerEvents: 'box-none' },
  resetButton: {
    position: 'absolute',
    right: SPACING.md,
    // Clear of the map provider's legal link.
    bottom: SPACING.xl + SPACING.sm,
    borderRadius: RADIUS.round,
    boxShadow: CARD_SHADOW,
  },
});
