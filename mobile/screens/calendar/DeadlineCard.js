export function DeadlineCard() {
  return null;
}
