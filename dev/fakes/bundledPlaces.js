/** Starts as a build without places. Set `files[region]` to `{ builtAt, bytes }` to bundle some. */
export function createFakeBundledPlaces() {
  const files = {};
  return {
    files,
    getBuiltAt: (region) => files[region]?.builtAt,
    readBytes: async (region) => files[region].bytes,
  };
}
