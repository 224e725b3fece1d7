import { win32 } from 'node:path';
import type { ListFormat } from './day-list';
import { recordPathOf, SUMS_FILE } from './layout';

const CHECKSUM_LINE = /^([0-9a-f]{64})\s+\*?(?:\.\/)?(\S.*)$/i;

interface Checksum {
  sha256: string;
  path: string;
}

/** Without the line endings and stray spaces that an editor adds. */
export function linesOf(text: string): string[] {
  return text.split(/\r\n|\r|\n/).map((line) => line.trim());
}

export function isRemark(line: string): boolean {
  return line === '' || line.startsWith('#');
}

/** Null unless the line gives the digest of a path inside the day folder. */
export function parseChecksum(line: string): Checksum | null {
  const [, sha256, path] = CHECKSUM_LINE.exec(line) ?? [];
  if (!sha256 || !path || win32.isAbsolute(path) || path.split(/[/\\]/).includes('..')) return null;
  return { sha256: sha256.toLowerCase(), path };
}

function formatChecksum({ sha256, path }: Checksum): string {
  return `${sha256}  ${path}\n`;
}

export const checksumsFormat: ListFormat = {
  fileName: SUMS_FILE,
  pathsOf: (fileName) => [fileName, recordPathOf(fileName)],
  adopt(saved) {
    const listed = new Set<string>();
    const lines = linesOf(saved)
      .filter((line) => line !== '')
      .map((line) => {
        const checksum = parseChecksum(line);
        // As a remark, what someone typed is kept and `sha256sum --strict` still passes.
        if (!checksum) return isRemark(line) ? `${line}\n` : `# ${line}\n`;
        listed.add(checksum.path);
        return formatChecksum(checksum);
      });
    return {
      text: lines.join(''),
      listed,
      linesFor: (wanted) =>
        wanted
          .map(({ path, entry: { fileName, record, recordSha256 } }) =>
            formatChecksum({
              path,
              sha256: path === fileName ? record.capture.sha256 : recordSha256,
            }),
          )
          .join(''),
    };
  },
};
