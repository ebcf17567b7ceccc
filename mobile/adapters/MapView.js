import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';

// Apple Maps centres a marker's view on its position, and Google Maps needs to be told to.
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * A viewport is `{ latitude, longitude, latitudeDelta, longitudeDelta }`, and a marker is
 * `{ id, lat, lng, label, zIndex, view, onPress }`. `ref` gets `animateToRegion(viewport)`.
 */
function NativeMapView({ ref, initialViewport, onViewportChange, markers, scheme }) {
  return (
    <NativeMap
      ref={ref}
      initialRegion={initialViewport}
      onRegionChangeComplete={(viewport) => onViewportChange(viewport)}
      userInterfaceStyle={scheme}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, lat, lng, label, zIndex, view, onPress }) => (
        <Marker
          key={id}
          accessibilityLabel={label}
          anchor={CENTRE_ANCHOR}
          coordinate={{ latitude: lat, longitude: lng }}
          zIndex={zIndex}
          onPress={onPress}
        >
          {view}
        </Marker>
      ))}
    </NativeMap>
  );
}

// Google Maps ends the process when it has no API key. Expo Go has a key of its own.
const isMapAvailable =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey || isRunningInExpoGo();

/** Undefined when this build cannot show a map. */
export const MapView = isMapAvailable ? NativeMapView : undefined;
