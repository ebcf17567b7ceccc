export function useDetentionNotifications() {}
