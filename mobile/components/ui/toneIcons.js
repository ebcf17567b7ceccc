// Each tone has its own icon, so that state never rests on colour alone.
export const TONE_ICONS = {
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  muted: 'ellipse-outline',
};
