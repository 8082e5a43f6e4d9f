import { mapValues } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value, address) {
  return typeof value === 'number'
    ? `<c r="${address}"><v>${value}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const rowXml = (cells, at) =>
  `<row r="${at + 1}">${cells.map((value, column) => cellXml(value, `${'ABCDEF'[column]}${at + 1}`)).join('')}</row>`;

/** An .xlsx. Each sheet is its rows, or their XML. */
export function workbook(sheets: Record<string, unknown[][] | string>): Buffer {
  const listed = Object.entries(sheets);
  const each = (write) => listed.map(([name], at) => write(name, at + 1)).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${each((name, no) => `<sheet name="${name}" sheetId="${no}" r:id="rId${no}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, no) => `<Relationship Id="rId${no}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet${no}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      listed.map(([, rows], at) => [
        `xl/worksheets/sheet${at + 1}.xml`,
        `<worksheet xmlns:r="${RELATIONSHIPS}"><sheetData>${Array.isArray(rows) ? rows.map(rowXml).join('') : rows}</sheetData></worksheet>`,
      ]),
    ),
  };
  return Buffer.from(zipSync(mapValues(parts, (xml) => strToU8(xml))));
}
