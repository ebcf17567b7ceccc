import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Touchable } from '../ui/index.js';

const OSM_ATTRIBUTION = '© OpenStreetMap contributors';

/** Leads to the credits of `sources`. OpenStreetMap's must be readable beside the data itself. */
export function AttributionLink({ sources }) {
  const navigation = useNavigation();
  const usesOsm = sources.some(({ attribution }) => attribution?.includes(OSM_ATTRIBUTION));
  return (
    <Touchable
      role="link"
      aria-label="Data sources"
      onPress={() => navigation.navigate('PlaceSources')}
      style={styles.link}
    >
      <AppText variant="caption" color="primary" align="center" maxFontSizeMultiplier={1.3}>
        {usesOsm ? `Data ${OSM_ATTRIBUTION} and others` : 'Data sources'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { justifyContent: 'center' } });
