// Draws the markers at their true offsets over a grid of latitude and longitude. It has no roads.
import { range } from 'es-toolkit';
import { useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

const COLORS = {
  light: { land: '#e6eddf', grid: '#d3ddc9', control: '#ffffff', text: '#44523b' },
  dark: { land: '#1c2628', grid: '#2a3739', control: '#2f3d40', text: '#c5d2cf' },
};
// Jest has no layout engine, so there the map keeps this size.
const DEFAULT_SIZE = { width: 390, height: 450 };
const MARKER_BOX_SIZE = 200;

/** Widens `viewport` to the shape of the view, as a real map does. */
function fitViewport(viewport, { width, height }) {
  const ratio = (height / width) * Math.cos((viewport.latitude * Math.PI) / 180);
  const longitudeDelta = Math.max(viewport.longitudeDelta, viewport.latitudeDelta / ratio);
  return { ...viewport, longitudeDelta, latitudeDelta: longitudeDelta * ratio };
}

function listGridDegrees(centre, delta) {
  const step = 2 ** Math.floor(Math.log2(delta / 5));
  const first = Math.ceil((centre - delta / 2) / step);
  return range(Math.ceil(delta / step)).map((index) => (first + index) * step);
}

export function FakeMapView({ ref, initialViewport, onViewportChange, markers, scheme }) {
  const colors = COLORS[scheme];
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [requestedViewport, setRequestedViewport] = useState(initialViewport);
  const [dragStart, setDragStart] = useState();
  const viewport = fitViewport(requestedViewport, size);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = viewport;
  const getLeft = (lng) => size.width * (0.5 + (lng - longitude) / longitudeDelta);
  const getTop = (lat) => size.height * (0.5 - (lat - latitude) / latitudeDelta);

  function showViewport(nextViewport) {
    setRequestedViewport(nextViewport);
    onViewportChange(fitViewport(nextViewport, size));
  }
  useImperativeHandle(ref, () => ({ animateToRegion: showViewport }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A covered screen has no size in the browser.
    if (layout.width === 0 || layout.height === 0) return;
    setSize(layout);
    onViewportChange(fitViewport(requestedViewport, layout));
  }

  const startDrag = ({ nativeEvent: { pageX, pageY } }) =>
    setDragStart({ pageX, pageY, latitude, longitude });

  const moveDrag = ({ nativeEvent: { pageX, pageY } }) =>
    setRequestedViewport({
      ...requestedViewport,
      latitude: dragStart.latitude + ((pageY - dragStart.pageY) / size.height) * latitudeDelta,
      longitude: dragStart.longitude - ((pageX - dragStart.pageX) / size.width) * longitudeDelta,
    });

  const renderZoomButton = (label, symbol, factor) => (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() =>
        showViewport({
          ...viewport,
          latitudeDelta: latitudeDelta * factor,
          longitudeDelta: longitudeDelta * factor,
        })
      }
      style={[styles.zoomButton, { backgroundColor: colors.control }]}
    >
      <Text style={[styles.zoomSymbol, { color: colors.text }]}>{symbol}</Text>
    </Pressable>
  );

  return (
    <View
      testID="map"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={moveDrag}
      onResponderRelease={() => onViewportChange(viewport)}
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.land }]}
    >
      {listGridDegrees(longitude, longitudeDelta).map((lng) => (
        <View
          key={lng}
          style={[styles.meridian, { left: getLeft(lng), backgroundColor: colors.grid }]}
        />
      ))}
      {listGridDegrees(latitude, latitudeDelta).map((lat) => (
        <View
          key={lat}
          style={[styles.parallel, { top: getTop(lat), backgroundColor: colors.grid }]}
        />
      ))}
      {markers.map(({ id, lat, lng, label, zIndex, view, onPress }) => (
        <View key={id} style={[styles.markerBox, { left: getLeft(lng), top: getTop(lat), zIndex }]}>
          <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
            {view}
          </Pressable>
        </View>
      ))}
      <View style={styles.controls}>
        {renderZoomButton('Zoom in', '+', 0.5)}
        {renderZoomButton('Zoom out', '−', 2)}
        <Text style={{ color: colors.text }}>Stand-in map</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { userSelect: 'none' },
  meridian: { position: 'absolute', width: 1, height: '100%' },
  parallel: { position: 'absolute', width: '100%', height: 1 },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    left: 8,
    bottom: 8,
    zIndex: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  zoomButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  zoomSymbol: { fontSize: 22 },
});
