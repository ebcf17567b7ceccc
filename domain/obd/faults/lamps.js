export const WARNING_LAMPS = {
  red_stop: { label: 'Stop engine', urgency: 'stop' },
  amber_warning: { label: 'Amber warning', urgency: 'repair' },
  malfunction: { label: 'Check engine', urgency: 'repair' },
  protect: { label: 'Engine protection', urgency: 'repair' },
};
