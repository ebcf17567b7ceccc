export const FAULT_CODE_PATTERN =
  /^(?:[PCBU][0-3][0-9A-F]{3}|SPN (\d{1,6}) FMI ([12]?\d|3[01])( \(older format\))?)$/;

/** The top 2 of the 16 bits of `value` select the letter. */
export const formatObd2Code = (value) =>
  'PCBU'[value >> 14] + (value & 0x3fff).toString(16).toUpperCase().padStart(4, '0');

export const formatJ1939Code = ({ spn, fmi }) => `SPN ${spn} FMI ${fmi}`;

/** Early ECUs order the bits of an SPN in one of three ways, so a marked code gets no meaning. */
export const markOlderLayout = (code) => `${code} (older format)`;

/** Returns `{ spn, fmi, hasOlderLayout }`, or undefined if `code` is an OBD-II code. */
export function parseJ1939Code(code) {
  const [, spn, fmi, layoutMark] = code.match(FAULT_CODE_PATTERN);
  return spn && { spn: Number(spn), fmi: Number(fmi), hasOlderLayout: Boolean(layoutMark) };
}
