export function useHoursNotifications() {}
