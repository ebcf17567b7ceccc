export const EMERGENCY_NUMBERS = {
  UK_EU: [
    { number: '999', label: '999 (UK)' },
    { number: '112', label: '112' },
  ],
  US: [{ number: '911', label: '911' }],
};

const FIRST_NUMBER_PATTERN = /\+?\d[\d\s()./-]{5,}\d/;
// National numbers of this length start with 0, so these digits begin with a country code.
const UNMARKED_INTERNATIONAL_PATTERN = /^[1-9]\d{10,}$/;

/** Returns the first number in `phoneText` as the digits to dial, or undefined if it has none. */
export function toDialString(phoneText = '') {
  const [number] = FIRST_NUMBER_PATTERN.exec(phoneText) ?? [];
  const digits = number?.replace('(0)', '').replace(/[^\d+]/g, '');
  return UNMARKED_INTERNATIONAL_PATTERN.test(digits) ? `+${digits}` : digits;
}
