export const STATUS_ICONS = {
  drive: 'truck',
  rest: 'bed-outline',
  other: 'hammer-outline',
  available: 'hourglass-outline',
};
