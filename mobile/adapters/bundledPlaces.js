import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

// `npm run admin -- export-pois` writes these files. Metro treats a require inside `try` as
// optional, so a clone without them bundles; plugins/withBundledPlaces.cjs stops such a release.
const getAssets = once(() => {
  try {
    return {
      manifest: require('../assets/places/manifest.json'),
      modules: {
        UK_EU: require('../assets/places/UK_EU.db'),
        US: require('../assets/places/US.db'),
      },
    };
  } catch {
    return { manifest: {}, modules: {} };
  }
});

export const bundledPlaces = {
  /** Returns undefined when the app was bundled without places. */
  getBuiltAt: (region) => getAssets().manifest[region]?.builtAt,

  async readBytes(region) {
    // In a release this uses no network: it gives the asset in the app package a file URI.
    const { localUri } = await Asset.fromModule(getAssets().modules[region]).downloadAsync();
    return new File(localUri).bytes();
  },
};
