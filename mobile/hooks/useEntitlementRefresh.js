export function useEntitlementRefresh() {}
