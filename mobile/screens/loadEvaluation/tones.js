/** Returns the tone of an evaluation, or of one of its answers. */
export function getVerdictTone({ verdict, needsCheck }) {
  if (verdict === 'decline') return 'danger';
  return verdict === 'take' && !needsCheck ? 'success' : 'warning';
}
