import production from '../mobile/app.json' with { type: 'json' };

// The paths in the production configuration are relative to mobile/.
const config = JSON.parse(JSON.stringify(production.expo).replaceAll('"./', '"../mobile/'));

export default {
  ...config,
  name: 'Haulworthy Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  extra: {},
};
