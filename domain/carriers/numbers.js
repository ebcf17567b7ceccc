import { string } from 'yup';

const NUMBER_PATTERN =
  /^(?:(mc)|(?:us\s?)?(dot))?[\s#:.–—-]*(?:(?:number|no)[\s#:.]*)?(\d[\d\s,-]*)$/i;
const DIGITS_PATTERN = /^[1-9]\d{0,7}$/;
const MAX_INPUT_LENGTH = 40;
const FORMAT_MESSAGES = {
  mc: 'Enter an MC number of up to 8 digits, such as MC 123456.',
  dot: 'Enter a USDOT number of up to 8 digits, such as USDOT 1234567.',
};
const WRONG_KIND_MESSAGES = {
  mc: 'That is a USDOT number. Enter the MC number.',
  dot: 'That is an MC number. Enter the USDOT number.',
};

/**
 * Parses "MC-123456", "MC#0123456" or "USDOT 1234567" to `{ kind, digits }`, where `kind` is "mc"
 * or "dot" and `digits` has no leading zeros. Bare digits are of `defaultKind`. Returns undefined
 * for any other text.
 */
export function parseFmcsaNumber(text, defaultKind) {
  const match = text.length <= MAX_INPUT_LENGTH && NUMBER_PATTERN.exec(text.trim());
  if (!match) return undefined;
  const [, mcPrefix, dotPrefix, number] = match;
  const digits = number.replace(/\D/g, '').replace(/^0+/, '');
  if (!DIGITS_PATTERN.test(digits)) return undefined;
  return { kind: (mcPrefix ?? dotPrefix ?? defaultKind).toLowerCase(), digits };
}

function defineDigits(label, kind) {
  function castDigits(value) {
    if (typeof value !== 'string') return value;
    const number = parseFmcsaNumber(value, kind);
    return number?.kind === kind ? number.digits : value.trim() || null;
  }

  function getMessage({ value }) {
    const number = parseFmcsaNumber(value, kind);
    return number && number.kind !== kind ? WRONG_KIND_MESSAGES[kind] : FORMAT_MESSAGES[kind];
  }

  return string()
    .label(label)
    .nullable()
    .transform(castDigits)
    .matches(DIGITS_PATTERN, { message: getMessage });
}

/** An MC number, stored as digits without leading zeros. */
export const defineMcNumber = (label = 'MC number') => defineDigits(label, 'mc');

/** A USDOT number, stored as digits without leading zeros. */
export const defineDotNumber = (label = 'USDOT number') => defineDigits(label, 'dot');

/** A number of either kind, kept as typed, that `parseFmcsaNumber` accepts. */
export const defineFmcsaNumber = (defaultKind) =>
  string()
    .trim()
    .test('format', FORMAT_MESSAGES[defaultKind], (value) =>
      Boolean(parseFmcsaNumber(value ?? '', defaultKind)),
    );

/** Formats a docket, such as "MC123456", for display. */
export const formatDocket = (docket) => docket.replace(/^[A-Z]+/, '$& ');
