import { escapeUTF8 } from 'entities';
import type { Token } from 'marked';
import { ANSWER_LINE } from '../body/answerLine';
import { isRun } from './emphasisTokens';
import { isExported, PROPERTIES, withPlainLines } from './frontMatter';
import { markdownToHtml } from './markdownToHtml';

const FRONT_MATTER = /^---\n((?:[\w-]+:.*\n(?:[ -].*\n)*)+)---(?:\n|$)/;
const OUR_PROPERTY = new RegExp(`^(${PROPERTIES.join('|')}):.*\n`, 'gm');
const LINE_OF_CODE = /[;{}]$|\):$|^#!/m;

/** Whether a token is something that prose and program code do not hold by chance. */
function isDeliberate(token: Token, mayBeProgram: boolean): boolean {
  if (isRun(token)) return token.pairs.some(({ signs }) => /^(\*\*|==|~~)$/.test(signs));
  switch (token.type) {
    case 'heading':
      return (
        token.raw.startsWith('#') &&
        (token.depth > 1 || (/^\P{Ll}/u.test(token.text) && !mayBeProgram))
      );
    case 'list':
      return token.items.length > 1 && !token.raw.startsWith('+');
    case 'code':
      return token.codeBlockStyle !== 'indented';
    case 'link':
      return token.raw.startsWith('[');
    case 'html':
      return token.raw.startsWith(ANSWER_LINE);
    case 'formula':
    case 'table':
    case 'codespan':
      return true;
    default:
      return false;
  }
}

export interface Markdown {
  /** Untrusted, as any pasted HTML. */
  html: string;
  /** The text began with the title and dates of an exported notion, which are left out. */
  hadProperties: boolean;
}

/** Reads pasted text as Markdown, or gives nothing if it does not look like Markdown. */
export function readMarkdown(pasted: string): Markdown | undefined {
  const text = withPlainLines(pasted);
  const [frontMatter = '', properties = ''] = FRONT_MATTER.exec(text) ?? [];
  const hadProperties = properties !== '' && properties.replace(OUR_PROPERTY, '') === '';
  const mayBeProgram = LINE_OF_CODE.test(text);

  let deliberate = frontMatter !== '';
  const origin = isExported(properties) ? 'export' : 'paste';
  const html = markdownToHtml(text.slice(frontMatter.length), origin, token => {
    deliberate ||= isDeliberate(token, mayBeProgram);
  });
  if (html === undefined || !deliberate) return;

  const kept = properties && !hadProperties ? `<pre>${escapeUTF8(properties.trimEnd())}</pre>` : '';
  return { html: kept + html, hadProperties };
}
