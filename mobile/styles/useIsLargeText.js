import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the system's text size leaves no room for content beside a line of text. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
