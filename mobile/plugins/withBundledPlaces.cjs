const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

function checkPlaceAssets(config) {
  const manifestPath = join(config.modRequest.projectRoot, 'assets/places/manifest.json');
  if (existsSync(manifestPath)) return config;
  throw new Error(`${manifestPath} is missing. Run "npm run admin -- export-pois" first.`);
}

/** Stops `expo prebuild` when the release would have no places to show without signal. */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', checkPlaceAssets]), [
    'ios',
    checkPlaceAssets,
  ]);
