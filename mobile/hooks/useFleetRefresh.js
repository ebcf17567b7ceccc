export function useFleetRefresh() {}
