export function createFakePushTokens() {
  return {};
}
