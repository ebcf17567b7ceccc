import * as SplashScreen from 'expo-splash-screen';

// This must run as the bundle loads: by the first render the splash screen can be gone.
SplashScreen.preventAutoHideAsync();

export const splashScreen = { hide: () => SplashScreen.hide() };
