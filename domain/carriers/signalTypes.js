const CALL_BACK_ADVICE = 'Call the registered phone number and ask whether the offer is theirs.';
const FMCSA_LOOKUP_ADVICE = "Check the number, then look it up on FMCSA's website before you book.";
const EARLY_PAYMENT_ADVICE = 'Book only if you will be paid before it ends.';

export const SIGNAL_TYPES = {
  offerMismatch: { severity: 'high', advice: CALL_BACK_ADVICE },
  inactiveAuthority: {
    severity: 'high',
    title: 'No active broker authority',
    advice: 'Do not book until FMCSA shows it as active.',
  },
  carrierOnly: {
    severity: 'high',
    title: 'A carrier, not a broker',
    advice: 'The load may be double brokered. Ask who the broker is, and book with them.',
  },
  noBond: {
    severity: 'high',
    title: 'No bond',
    advice: 'If they do not pay, there is no bond to claim on. Get paid before you load.',
  },
  inactiveRegistration: {
    severity: 'high',
    title: 'USDOT number is inactive',
    advice: 'Do not book until FMCSA shows it as active.',
  },
  outOfService: {
    severity: 'high',
    title: 'Ordered out of service',
    advice: 'Do not book until FMCSA lifts the order.',
  },
  bondCancellation: {
    severity: 'medium',
    title: 'Bond is being canceled',
    advice: EARLY_PAYMENT_ADVICE,
  },
  suspension: {
    severity: 'medium',
    title: 'Authority is about to end',
    advice: EARLY_PAYMENT_ADVICE,
  },
  newAuthority: {
    severity: 'medium',
    title: 'Authority is under 6 months old',
    advice: 'Ask for quick pay, and for two carriers who have been paid.',
  },
  reinstatement: {
    severity: 'medium',
    title: 'Recently reinstated',
    advice: 'Ask why it lapsed, and whether the firm has new owners.',
  },
  priorRevocation: {
    severity: 'medium',
    title: 'Linked to a revoked firm',
    advice: 'Check that number too, and ask what happened.',
  },
  sharedContact: {
    severity: 'medium',
    advice: 'Ask how the firms are related, and which one pays you.',
  },
  contactChange: {
    severity: 'medium',
    advice: 'A stolen FMCSA login looks like this. Confirm it through a contact you already had.',
  },
  otherDocket: {
    severity: 'medium',
    title: 'Authority is under another number',
    advice: 'Have the rate confirmation name that number.',
  },
  unconfirmed: {
    severity: 'medium',
    title: 'Authority not confirmed today',
    advice: FMCSA_LOOKUP_ADVICE,
  },
  unlisted: { severity: 'medium', title: 'Authority not listed', advice: FMCSA_LOOKUP_ADVICE },
  lowPayScore: {
    severity: 'medium',
    title: 'Drivers report late or missed pay',
    advice: 'Ask for quick pay or an advance, or check with your factoring company.',
  },
};
