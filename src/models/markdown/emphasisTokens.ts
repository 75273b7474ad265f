import { escapeUTF8 } from 'entities';
import type { Token, TokenizerAndRendererExtension } from 'marked';
import { canClose, canOpen, isPartOfWord, type Signs } from './emphasisRules';

// marked's own emphasis pairs single signs, and so would take one `*` out of the `**` in `2**3`.

const RUN = /^([*_=~])\1*/;
const CONTEXT = 4;
/** How many open runs a closing one tries, as the `*` in `**use *args**` is never closed. */
const REACH = 8;

/** The tag for so many signs. */
const TAGS: Record<string, string | undefined> = {
  '*': 'em',
  _: 'em',
  '**': 'strong',
  __: 'strong',
  '==': 'mark',
  '~~': 's',
};

/** A whole run of one sign. It is markup if it is in a pair, and text if it is not. */
export interface Run extends Signs {
  type: 'signs';
  /** Innermost first. Only `***` can be in two. */
  pairs: Pair[];
}

interface Pair {
  signs: string;
  opener: Run;
  closer: Run;
}

export const isRun = (token: Token | undefined): token is Run => token?.type === 'signs';

const unpaired = ({ raw, pairs }: Run): number =>
  pairs.reduce((left, { signs }) => left - signs.length, raw.length);

/** `*` and `**` do not answer each other. `***` is both. */
const answers = (opener: Run | undefined, closer: Run): boolean =>
  opener?.raw === closer.raw || opener?.raw === '***' || closer.raw === '***';

function join(opener: Run, closer: Run): void {
  while (unpaired(opener) > 0 && unpaired(closer) > 0) {
    const signs = opener.raw.slice(0, Math.min(unpaired(opener), unpaired(closer), 2));
    const pair = { signs, opener, closer };
    opener.pairs.push(pair);
    closer.pairs.push(pair);
  }
}

/** Makes text of each run that has signs left over, and so of the runs that it is paired with. */
function dropPartial(runs: Run[]): void {
  const partial = runs.filter(run => unpaired(run) > 0);
  for (const run of partial) {
    for (const { opener, closer } of run.pairs.splice(0)) partial.push(opener, closer);
  }
}

/** Pairs the runs among the tokens of one line, cell or link, in one pass. */
export function pairRuns(tokens: Token[]): void {
  const open: Run[] = [];
  /** For each sign, where its open runs stand in `open`. */
  const places: Record<string, number[]> = { '*': [], _: [], '=': [], '~': [] };
  const placesOf = (run: Run): number[] => places[run.raw.charAt(0)] ?? [];

  function close(closer: Run): void {
    while (unpaired(closer) > 0) {
      const nearest = placesOf(closer).slice(-REACH).reverse();
      const place = nearest.find(at => answers(open[at], closer)) ?? open.length;
      const opener = open[place];
      if (!opener) return;
      join(opener, closer);
      // What was opened in between cannot reach out of this pair.
      for (const run of open.splice(unpaired(opener) > 0 ? place + 1 : place)) placesOf(run).pop();
    }
  }

  tokens.forEach((run, at) => {
    if (!isRun(run) || run.pairs.length > 0) return;
    if (!TAGS[run.raw] && run.raw !== '***') return;
    if (canClose(run)) close(run);
    if (run.pairs.length > 0) return;
    const [part, end] = [tokens[at + 1], tokens[at + 2]];
    if (part && isRun(end) && isPartOfWord(run, part.raw, end)) join(run, end);
    else if (canOpen(run)) placesOf(run).push(open.push(run) - 1);
  });
  dropPartial(tokens.filter(isRun));
}

function asHtml(run: Run): string {
  const tags = run.pairs.map(({ signs }) => TAGS[signs]);
  if (tags.length === 0) return escapeUTF8(run.raw);
  return run.pairs[0]?.opener === run ? `<${tags.reverse().join('><')}>` : `</${tags.join('></')}>`;
}

/** `*`, `_`, `==` and `~~`, for marked. They stay text until `pairRuns` has seen them. */
export const runToken: TokenizerAndRendererExtension = {
  name: 'signs',
  level: 'inline',
  tokenizer(text, earlier): Run | undefined {
    const raw = RUN.exec(text)?.[0];
    if (!raw) return;
    const before = earlier.at(-1)?.raw.slice(-CONTEXT) ?? '';
    const after = text.slice(raw.length, raw.length + CONTEXT);
    return { type: 'signs', raw, before, after, pairs: [] };
  },
  renderer: run => asHtml(run as Run),
};
