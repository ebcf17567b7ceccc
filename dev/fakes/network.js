export function createFakeNetwork() {
  const listeners = new Set();
  return {
    subscribeToConnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitConnect: () => listeners.forEach((listener) => listener()),
  };
}
