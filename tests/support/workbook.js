import { DAY_MS } from '@haulworthy/domain';
import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const UNIX_EPOCH_SERIAL = 25_569;
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIXED_PARTS = {
  'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}">
    <sheets><sheet name="Prices" sheetId="1" r:id="rId1"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships>
    <Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/>
    <Relationship Id="rId2" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
  'xl/styles.xml':
    '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
};

function renderCell(value, reference) {
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value / DAY_MS + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  return `<c r="${reference}" t="${typeof value === 'number' ? 'n' : 'str'}"><v>${value}</v></c>`;
}

function renderRow(values, rowIndex) {
  const cells = values.map((value, index) => renderCell(value, `${'ABCD'[index]}${rowIndex + 1}`));
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

/** Returns the bytes of an XLSX file. Each of `rows` has up to four strings, numbers or Dates. */
export function buildWorkbook(rows) {
  const sheet = `<worksheet><sheetData>${rows.map(renderRow).join('')}</sheetData></worksheet>`;
  const parts = { ...FIXED_PARTS, 'xl/worksheets/sheet1.xml': sheet };
  return zipSync(mapValues(parts, (text) => strToU8(text)));
}
