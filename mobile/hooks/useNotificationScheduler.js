export function useNotificationScheduler() {}
