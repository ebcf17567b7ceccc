import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_ASSETS = { Barlow_500Medium, Barlow_700Bold, ...Ionicons.font };
