import { UserError } from '../../shared/errors';
import { strings } from '../../shared/strings';

/** Everything up to the next bracket outside a string, or up to a string that has not ended. */
const UNTIL_BRACKET = /(?:[^"{}[\]]+|"[^"\\]*(?:\\[^][^"\\]*)*")*/y;
const MEMBER_NAME = /"(\w*)"\s*:\s*\[$/;

/** Far more than a record or a header takes, however it is escaped and indented. */
const MAX_HELD_LENGTH = 8_000_000;

export interface Run {
  list: string;
  values: unknown[];
}

export interface Splitter {
  /** Takes the next piece of text, and gives the entries that it completes. */
  push(text: string): Run[];
  /** Gives the object itself, with `{}` in place of each run of entries. */
  end(): Record<string, unknown>;
}

function parse<T>(json: string): T {
  try {
    return JSON.parse(json);
  } catch {
    throw new UserError(strings.backup.notJson);
  }
}

/**
 * Cuts one JSON object of long lists into pieces for `JSON.parse`, so that memory and each step are
 * bounded by the size of a piece and not of the file. Every character is still parsed once.
 */
export function createSplitter(): Splitter {
  let outline = '';
  let held = '';
  let depth = 0;
  let list: string | undefined;

  function push(text: string): Run[] {
    const runs: Run[] = [];
    const buffer = outline === '' ? (held + text).trimStart() : held + text;
    if (outline === '' && /^[^{]/.test(buffer)) throw new UserError(strings.backup.foreign);

    // Text before `done` is dealt with. From `runStart` to `runEnd` lie whole entries.
    let [done, runStart, runEnd, entryDepth] = [0, -1, -1, 0];
    const endRun = (): void => {
      if (list === undefined || runEnd < 0) return;
      runs.push({ list, values: parse(`[${buffer.slice(runStart, runEnd)}]`) });
      outline += `${buffer.slice(done, runStart)}{}`;
      [done, runStart, runEnd] = [runEnd, -1, -1];
    };

    for (let at = 0; ; at++) {
      UNTIL_BRACKET.lastIndex = at;
      UNTIL_BRACKET.test(buffer);
      at = UNTIL_BRACKET.lastIndex;
      const bracket = buffer[at];
      if (bracket === undefined || bracket === '"') break;
      const step = bracket === '{' || bracket === '[' ? 1 : -1;

      if (list !== undefined && entryDepth + step >= 0) {
        if (runStart < 0) runStart = at;
        entryDepth += step;
        if (entryDepth === 0) runEnd = at + 1;
        continue;
      }
      endRun();
      const passed = buffer.slice(done, at + 1);
      outline += passed;
      done = at + 1;
      depth += step;
      list = depth === 2 ? MEMBER_NAME.exec(passed)?.[1] : undefined;
    }

    endRun();
    held = buffer.slice(done);
    if (held.length + outline.length > MAX_HELD_LENGTH) throw new UserError(strings.backup.foreign);
    return runs;
  }

  function end(): Record<string, unknown> {
    if (outline === '') throw new UserError(strings.backup.empty);
    return parse(outline + held);
  }

  return { push, end };
}
