import Big from 'big.js';

const METRES_PER_INCH = '0.0254';
const METRIC_PATTERN = /^(\d+(?:\.\d+)?) ?(m|metres?|meters?)?$/;
const IMPERIAL_PATTERN =
  /^(\d{1,2}) ?(?:'|ft\.?|feet|foot|-| )[ -]*(?:(\d{1,2}) ?(?:"|''|in\.?|inch|inches)?)?$/;
// Without a unit, a number below 6 is in metres and a whole number from 8 is in feet.
const MAX_UNITLESS_METRES = 6;
const MIN_UNITLESS_FEET = 8;

const convertInchesToMetres = (inches) => Big(inches).times(METRES_PER_INCH).toNumber();

/**
 * Parses `4.2`, `4,2 m`, `13'6"` or `13 ft 6`.
 * Returns `{ value }`, in metres and unrounded, or `{ error }`, a message for the user.
 */
export function parseHeight(input) {
  const text = input
    .toLowerCase()
    .replace(/[‘’′`´]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(',', '.')
    .replace(/\s+/g, ' ')
    .trim();

  const [, feet, inches = 0] = IMPERIAL_PATTERN.exec(text) ?? [];
  if (feet && Number(inches) > 11) return { error: 'Inches must be 11 or fewer.' };
  if (feet) return { value: convertInchesToMetres(Number(feet) * 12 + Number(inches)) };

  const [, digits, unit] = METRIC_PATTERN.exec(text) ?? [];
  const amount = Number(digits);
  if (unit || amount < MAX_UNITLESS_METRES) return { value: amount };
  if (Number.isInteger(amount) && amount >= MIN_UNITLESS_FEET) {
    return { value: convertInchesToMetres(amount * 12) };
  }
  return { error: 'Give the height with its unit, such as 4.2 m or 13 ft 6.' };
}

function formatHeight(heightM, region, roundingMode) {
  const totalInches = Big(heightM).div(METRES_PER_INCH).round(0, roundingMode).toNumber();
  // Straight quotes, because the app's font leaves wide gaps around prime marks.
  const imperialText = `${Math.floor(totalInches / 12)}'${totalInches % 12}"`;
  if (region === 'US') return imperialText;
  return `${Big(heightM).round(2, roundingMode)} m (${imperialText})`;
}

/** Rounds up, so that a vehicle is never shown lower than it is. */
export const formatVehicleHeight = (heightM, region) => formatHeight(heightM, region, Big.roundUp);

/** Rounds down, so that a bridge is never shown higher than it is. */
export const formatClearance = (heightM, region) => formatHeight(heightM, region, Big.roundDown);

/** Returns form text that `parseHeight` reads back as exactly `heightM`. */
export function formatHeightInput(heightM) {
  const totalInches = Big(heightM).div(METRES_PER_INCH).toNumber();
  if (!Number.isInteger(totalInches)) return `${heightM} m`;
  return `${Math.floor(totalInches / 12)} ft ${totalInches % 12}`;
}
