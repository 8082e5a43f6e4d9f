/** The parser holds its thread for seconds on a large workbook, so it runs in a process of its own. */
import type { ListFile } from '@core/api/tournamentEntries';
import { execFile } from 'node:child_process';

const LONGEST_PARSE_MS = 20_000;
const MOST_HEAP_MB = 512;
const MOST_TEXT_BYTES = 2_000_000;
const NOT_A_WORKBOOK = 65;

// Source text, since it must run alike beside the bundled server and the TypeScript one.
const PROGRAM = String.raw`
  import { buffer } from 'node:stream/consumers';
  import Papa from 'papaparse';
  import readXlsxFile from 'read-excel-file/node';

  const bytes = await buffer(process.stdin);
  process.on('uncaughtException', () => process.exit(${NOT_A_WORKBOOK}));
  // A chart's sheet has no data.
  const sheets = (await readXlsxFile(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    text: Papa.unparse(data ?? [], { delimiter: '\t', newline: '\n' }),
  }));
  console.log(JSON.stringify(sheets));
`;

/** Its sheets with tabs between cells: none if it isn't a workbook, and null if it is past a limit. */
export function parseWorkbook(bytes: Uint8Array): Promise<ListFile['sheets'] | null> {
  return new Promise((resolve, reject) => {
    const parser = execFile(
      process.execPath,
      [`--max-old-space-size=${MOST_HEAP_MB}`, '--input-type=module', '--eval', PROGRAM],
      { timeout: LONGEST_PARSE_MS, maxBuffer: MOST_TEXT_BYTES },
      (error, output) => {
        if (!error) resolve(JSON.parse(output));
        else if (error.code === NOT_A_WORKBOOK) resolve([]);
        else if (error.signal || error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') resolve(null);
        else reject(error);
      },
    );
    parser.stdin?.on('error', reject).end(bytes);
  });
}
