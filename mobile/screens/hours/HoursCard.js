export function HoursCard() {
  return null;
}
