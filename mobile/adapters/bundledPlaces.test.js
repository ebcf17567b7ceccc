const MANIFEST_PATH = '../assets/places/manifest.json';
const BUILT_AT = '2027-01-05T10:00:00.000Z';

// Metro replaces the require of an asset with the asset's number.
jest.mock('../assets/places/UK_EU.db', () => 1, { virtual: true });
jest.mock('../assets/places/US.db', () => 2, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/${moduleId}.db` }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

function loadAdapter(readManifest) {
  jest.resetModules();
  jest.doMock(MANIFEST_PATH, readManifest, { virtual: true });
  return require('./bundledPlaces.js').bundledPlaces;
}

test("a region has its manifest's build time and its asset's bytes", async () => {
  const bundledPlaces = loadAdapter(() => ({ US: { builtAt: BUILT_AT } }));
  expect(bundledPlaces.getBuiltAt('US')).toBe(BUILT_AT);
  expect(await bundledPlaces.readBytes('US')).toBe('bytes of file:///cache/2.db');
});

test('a bundle without the files has no build time', () => {
  const bundledPlaces = loadAdapter(() => {
    throw new Error('Cannot find module');
  });
  expect(bundledPlaces.getBuiltAt('US')).toBeUndefined();
});
