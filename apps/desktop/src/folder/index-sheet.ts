import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { plainText } from '../plain-text';
import type { ListFormat } from './day-list';
import { INDEX_FILE } from './layout';
import { type Entry, MEDIA_NAME } from './records';

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS = [',', ';', '\t'];
const TITLE_LINES_ALLOWED = 20;

type Cell = string | number | null;

const COLUMNS = new Map<string, (entry: Entry) => Cell>([
  ['File', ({ fileName }) => fileName],
  ['Type', ({ record }) => record.capture.type],
  ['Captured at', ({ record }) => record.capture.capturedAt],
  ['Project', ({ record }) => record.project.name],
  ['Account', ({ record }) => record.account.email],
  ['Latitude', ({ record }) => record.capture.lat],
  ['Longitude', ({ record }) => record.capture.lon],
  ['Accuracy (m)', ({ record }) => record.capture.accuracyM],
  ['Device', ({ record }) => record.capture.deviceModel],
  ['OS version', ({ record }) => record.capture.osVersion],
  ['Source', ({ record }) => record.capture.source],
  ['Duration (ms)', ({ record }) => record.capture.durationMs],
  ['Interrupted', ({ record }) => (record.capture.interrupted ? 'yes' : 'no')],
  ['Interrupt reason', ({ record }) => record.capture.interruptReason],
  ['Size (bytes)', ({ record }) => record.capture.sizeBytes],
  ['SHA-256', ({ record }) => record.capture.sha256],
  ['Capture id', ({ record }) => record.capture.captureId],
  ['Received at', ({ record }) => record.receivedAt],
]);

const fold = (heading: string): string => heading.trim().toLowerCase();
const CELL_UNDER = new Map([...COLUMNS].map(([heading, cell]) => [fold(heading), cell]));

interface Style {
  delimiter: string;
  lineEnd: string;
}

function formatRows(rows: Cell[][], { delimiter, lineEnd }: Style): string {
  return stringify(rows, {
    delimiter,
    record_delimiter: lineEnd,
    escape_formulas: true,
    quoted_match: DELIMITERS,
    cast: {
      string: (text) => plainText(text).trim(),
      // A spreadsheet that separates with semicolons writes its decimals with a comma.
      number: (number) => ({
        value: delimiter === ';' ? String(number).replace('.', ',') : String(number),
        escape_formulas: false,
      }),
    },
  });
}

/** A spreadsheet saves with its own separator, and its user may have added or moved columns. */
function findHeader(text: string): { delimiter: string; headings: string[] } | null {
  for (const line of text.split(/\r\n|\r|\n/, TITLE_LINES_ALLOWED + 1)) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parse(line, { delimiter, trim: true, skip_records_with_error: true });
      const headings = cells.map(fold);
      if (headings.length > 1 && headings.includes('file')) return { delimiter, headings };
    }
  }
  return null;
}

export const indexFormat: ListFormat = {
  fileName: INDEX_FILE,
  pathsOf: (fileName) => [fileName],
  adopt(saved) {
    const lineEnd = /\r\n|\r|\n/.exec(saved)?.[0] ?? '\r\n';
    const text = saved.trim()
      ? saved
      : formatRows([[...COLUMNS.keys()]], { delimiter: ',', lineEnd });
    const header = findHeader(text);
    if (!header) return null;
    const { delimiter, headings } = header;
    return {
      text: BYTE_ORDER_MARK + text + (/[\r\n]$/.test(text) ? '' : lineEnd),
      listed: new Set(text.match(new RegExp(MEDIA_NAME, 'g'))),
      linesFor: (wanted) =>
        formatRows(
          wanted.map(({ entry }) =>
            headings.map((heading) => CELL_UNDER.get(heading)?.(entry) ?? null),
          ),
          { delimiter, lineEnd },
        ),
    };
  },
};
