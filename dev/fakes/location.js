const RUGBY_POSITION = { lat: 52.3702, lng: -1.2651 };

/** Set `result` to `{ position }` or `{ error: 'denied' | 'unavailable' }`. */
export function createFakeLocation() {
  const location = {
    result: { position: RUGBY_POSITION },
    getPosition: async () => location.result,
  };
  return location;
}
