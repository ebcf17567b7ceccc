export function createFakeSignaturePad() {
  return () => null;
}
