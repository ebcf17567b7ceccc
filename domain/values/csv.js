import Papa from 'papaparse';

// Text that a spreadsheet would evaluate. A plain negative number stays a number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** `rows` is an array of arrays. The byte order mark makes Excel read the file as UTF-8. */
export const formatCsv = (headers, rows) =>
  Papa.BYTE_ORDER_MARK + Papa.unparse([headers, ...rows], { escapeFormulae: FORMULA_PATTERN });
