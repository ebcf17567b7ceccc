export function useDeadlineReminders() {}
