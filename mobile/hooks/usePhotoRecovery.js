export function usePhotoRecovery() {}
