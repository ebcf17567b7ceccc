export function usePlacesRefresh() {}
