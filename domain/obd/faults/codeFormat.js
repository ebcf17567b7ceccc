export const FAULT_CODE_PATTERN = /^(?:[PCBU][0-3][0-9A-F]{3}|SPN (\d{1,6}) FMI ([12]?\d|3[01]))$/;

export const formatJ1939Code = ({ spn, fmi }) => `SPN ${spn} FMI ${fmi}`;

/** Returns `{ spn, fmi }`, or undefined if `code` is an OBD-II code. */
export function parseJ1939Code(code) {
  const [, spn, fmi] = code.match(FAULT_CODE_PATTERN);
  return spn && { spn: Number(spn), fmi: Number(fmi) };
}
