/** Adds the settings of a build, which come from the environment, to app.json. */
export default function createConfig({ config }) {
  const { API_URL, EXPO_PROJECT_ID, GOOGLE_MAPS_API_KEY } = process.env;
  const { GOOGLE_SERVICES_FILE, PRIVACY_URL, TERMS_URL } = process.env;
  if (!API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must be the server's https:// address; it is "${API_URL ?? ''}".`);
  }
  const mapsPlugin = ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }];
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_FILE },
    plugins: [...config.plugins, mapsPlugin, './plugins/withBundledPlaces.cjs'],
    extra: {
      apiUrl: API_URL,
      expoProjectId: EXPO_PROJECT_ID,
      hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
      privacyUrl: PRIVACY_URL,
      termsUrl: TERMS_URL,
    },
  };
}
