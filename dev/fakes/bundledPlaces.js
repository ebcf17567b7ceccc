export function createFakeBundledPlaces() {
  return {};
}
