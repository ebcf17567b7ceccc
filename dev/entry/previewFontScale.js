import { Dimensions } from 'react-native';

// A browser has no system text size, so the screenshots set the scale that the app reads.
let fontScale = 1;

Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

window.setPreviewFontScale = (scale) => {
  fontScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
};
