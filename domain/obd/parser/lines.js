// The text layer of an ELM327 response: echo, progress messages and error messages.
const PROGRESS_PATTERN = /^(SEARCHING\.*|BUSINIT:?\.*OK)/;

// In order of precedence. Lines have no spaces at this point.
const ERROR_PATTERNS = {
  dongle_reset: /^(LVRESET|ERR94)/,
  unable_to_connect: /^UNABLETOCONNECT/,
  bus_init_error: /^BUSINIT.*ERROR/,
  can_error: /^CANERROR/,
  buffer_full: /^BUFFERFULL/,
  bus_busy: /BUSBUSY$/,
  bus_error: /^(BUS|FB)ERROR/,
  no_data: /^NODATA/,
  stopped: /STOPPED$/,
  unknown_command: /^\?$/,
};

/** The dongle ignores letter case and spaces, and can insert NUL bytes anywhere. */
export const normalizeText = (text) => text.replace(/[\s\0]/g, '').toUpperCase();

/** Returns the normalized lines of `response`, without the echo of the normalized `command`. */
export const splitLines = (response, command) =>
  response
    .split(/[\r\n>]/)
    .map((line) => normalizeText(line).replace(PROGRESS_PATTERN, ''))
    .filter((line) => line !== '' && line !== command);

export const findDongleError = (lines) =>
  Object.keys(ERROR_PATTERNS).find((error) =>
    lines.some((line) => ERROR_PATTERNS[error].test(line)),
  );
