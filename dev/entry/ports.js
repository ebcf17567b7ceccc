export const DEV_API_PORT = 3000;
export const DEV_FMCSA_PORT = 3217;
export const EXPO_PORT = 8081;
