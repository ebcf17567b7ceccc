import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while another screen covers this one, or the app is in the background. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState('active');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return isFocused && appState !== 'background';
}
