export function JobCard() {
  return null;
}
