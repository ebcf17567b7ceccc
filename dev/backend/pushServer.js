export async function startPushServer() {
  return { environment: {}, stop() {} };
}
