import { isUtf8 } from 'node:buffer';
import { lstat, readFile, rename, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { ifPresent, withFile, writeWhole } from './disk';
import { editedCopyName } from './layout';
import { type Entry, readEntry, recordedNames } from './records';

/** What a list names already, and how to add to it in the style that it was saved in. */
interface Continuation {
  listed: Set<string>;
  linesFor(wanted: { path: string; entry: Entry }[]): string;
}

export interface ListFormat {
  fileName: string;
  /** The paths that get a line for one delivered file. */
  pathsOf(fileName: string): string[];
  /** Takes up saved text, which may be empty. Null if lines cannot be added to it. */
  adopt(saved: string): (Continuation & { text: string }) | null;
}

export interface DayList {
  /** False while the file is as this process left it. */
  hasChanged(): Promise<boolean>;
  /** Lists these entries, and any other record of the day that an edit or a crash left out. */
  update(entries: Entry[]): Promise<void>;
}

/** A power cut can leave a file longer than the bytes that reached it. */
function withoutPadding(bytes: Buffer): Buffer {
  return bytes.subarray(0, bytes.findLastIndex((byte) => byte !== 0) + 1);
}

/**
 * index.csv or SHA256SUMS of one day. The records are the truth and a list follows them. It is read
 * again only after someone else has changed it, so adding a line costs the same at any length.
 */
export function createDayList(dayFolder: string, format: ListFormat, draftPath: string): DayList {
  const path = join(dayFolder, format.fileName);
  let knownStamp: string | null = null;
  let known: Continuation | null = null;

  async function stamp(): Promise<string> {
    const file = await ifPresent(stat(path));
    return file ? `${file.size} ${file.mtimeMs} ${file.ctimeMs}` : 'absent';
  }

  function adopt(bytes: Buffer): ReturnType<ListFormat['adopt']> {
    const isText = isUtf8(bytes) && !bytes.includes(0);
    return isText ? format.adopt(new TextDecoder().decode(bytes)) : null;
  }

  function takeNewLines({ listed, linesFor }: Continuation, entries: Entry[]): string {
    return linesFor(
      entries.flatMap((entry) => {
        const paths = format.pathsOf(entry.fileName).filter((path) => !listed.has(path));
        for (const path of paths) listed.add(path);
        return paths.map((path) => ({ path, entry }));
      }),
    );
  }

  async function takeMissingLines(list: Continuation): Promise<string[]> {
    const lines: string[] = [];
    for (const name of await recordedNames(dayFolder)) {
      if (format.pathsOf(name).every((each) => list.listed.has(each))) continue;
      const entry = await readEntry(dayFolder, name);
      if (typeof entry === 'object') lines.push(takeNewLines(list, [entry]));
    }
    return lines;
  }

  async function completed(saved: Buffer): Promise<ReturnType<ListFormat['adopt']>> {
    const wholeLines = saved.subarray(0, saved.lastIndexOf('\n') + 1);
    const tail = saved.subarray(wholeLines.length);
    const list = adopt(wholeLines);
    if (!list) return null;
    const pieces = [list.text, ...(await takeMissingLines(list))];
    // An unfinished last line is a cut write if it starts a missing line. Otherwise the user typed it.
    if (pieces.some((piece) => Buffer.from(piece).subarray(0, tail.length).equals(tail))) {
      return { ...list, text: pieces.join('') };
    }
    const edited = adopt(saved);
    return edited && { ...edited, text: edited.text + (await takeMissingLines(edited)).join('') };
  }

  async function setAside(): Promise<void> {
    for (let number = 1; ; number++) {
      const copy = join(dayFolder, editedCopyName(format.fileName, number));
      if (!(await ifPresent(lstat(copy)))) return rename(path, copy);
    }
  }

  async function repair(): Promise<Continuation> {
    const saved = (await ifPresent(readFile(path))) ?? Buffer.alloc(0);
    const list = await completed(withoutPadding(saved));
    if (!list) {
      await setAside();
      return repair();
    }
    const { text, ...continuation } = list;
    const bytes = Buffer.from(text);
    if (!bytes.equals(saved)) await writeWhole(path, bytes, draftPath);
    return continuation;
  }

  function append(lines: string): Promise<void> {
    return withFile(path, 'a', async (file) => {
      await file.appendFile(lines);
      // Also with no new line: a killed collector may have written it and not flushed it.
      await file.sync();
    });
  }

  const hasChanged = async (): Promise<boolean> => (await stamp()) !== knownStamp;

  return {
    hasChanged,
    async update(entries) {
      if (await hasChanged()) known = null;
      // If anything below fails, the next call starts from the file again.
      knownStamp = null;
      if (entries.length > 0) {
        known ??= await repair();
        await append(takeNewLines(known, entries));
      } else if (!known && (await recordedNames(dayFolder)).length > 0) {
        await repair();
      }
      knownStamp = await stamp();
    },
  };
}
