import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { parse } from 'csv-parse';
import { mapValues, noop } from 'es-toolkit';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 20;
const PARSER_OPTIONS = {
  bom: true,
  max_record_size: 64 * 1024,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

const normalizeHeading = (heading) => heading.toLowerCase().replace(/[^a-z0-9]/g, '');

/** Maps each field of `columns` to the index of its heading among `headings`, or to undefined. */
export function matchColumns(columns, headings) {
  const normalizedHeadings = headings.map(normalizeHeading);
  return mapValues(columns, (names) =>
    names
      .map((name) => normalizedHeadings.indexOf(normalizeHeading(name)))
      .find((index) => index >= 0),
  );
}

/** Yields `{ line, lastLine, cells }` for each record that is not blank. */
async function* readRecords(path, delimiter) {
  // Errors surface through the iteration, so the callback has nothing to do.
  const parser = pipeline(createReadStream(path), parse({ ...PARSER_OPTIONS, delimiter }), noop);
  let line = 1;
  for await (const record of parser) {
    const lastLine = line + (record.join().match(/\r\n|\n|\r/g)?.length ?? 0);
    const cells = record.map((cell) => cell.trim());
    if (cells.some(Boolean)) yield { line, lastLine, cells };
    line = lastLine + 1;
  }
}

/** The header is the first row that has the required columns. Title rows can precede it. */
async function findHeader(path, { columns, requiredFields }) {
  for (const delimiter of DELIMITERS) {
    for await (const { line, cells } of readRecords(path, delimiter)) {
      if (line > MAX_HEADER_LINE) break;
      const indexes = matchColumns(columns, cells);
      if (requiredFields.every((field) => indexes[field] !== undefined)) {
        return { delimiter, line, cells, indexes };
      }
    }
  }
  const names = requiredFields.map((field) => columns[field][0]).join(', ');
  throw new Error(`the first ${MAX_HEADER_LINE} lines have no UTF-8 header with: ${names}.`);
}

function checkUniqueHeadings({ line, cells, indexes }) {
  const headings = cells.map(normalizeHeading);
  const index = Object.values(indexes).find(
    (first) => headings.lastIndexOf(headings[first]) > first,
  );
  if (index !== undefined) throw new Error(`line ${line} has two columns "${cells[index]}".`);
}

function findRecordError({ line, lastLine, cells }, header) {
  const columnCount = header.cells.findLastIndex(Boolean) + 1;
  if (cells.length < columnCount || cells.slice(header.cells.length).some(Boolean)) {
    const quoteHint = lastLine > line ? ` A quoted value runs on to line ${lastLine}.` : '';
    return `the row has ${cells.length} columns and the header has ${columnCount}.${quoteHint}`;
  }
  if (cells.some((cell) => cell.includes('\ufffd'))) {
    return 'the row is not valid UTF-8. Save the file as UTF-8.';
  }
  return undefined;
}

/**
 * Streams a CSV file as `{ line, values }` or `{ line, error }`. `columns` maps each field to the
 * headings that it can have, ignoring letter case and punctuation. An absent column reads as ''.
 */
export async function* readCsvRows(path, { columns, requiredFields }) {
  const header = await findHeader(path, { columns, requiredFields });
  checkUniqueHeadings(header);
  for await (const record of readRecords(path, header.delimiter)) {
    const { line, cells } = record;
    if (line <= header.line) continue;
    const error = findRecordError(record, header);
    if (error) yield { line, error };
    else yield { line, values: mapValues(header.indexes, (index) => cells[index] ?? '') };
  }
}
