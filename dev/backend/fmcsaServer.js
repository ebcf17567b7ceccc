export async function startFmcsaServer() {
  return { environment: {}, stop() {} };
}
