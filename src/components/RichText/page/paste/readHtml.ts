import { checkMarkup, checkText } from './bounds';
import { parseInert, tidy } from './cleanHtml';
import { create, isBlank } from './dom';
import { fitBlocks } from './fitBlocks';
import type { Notices } from './notices';
import { readCodeEditor } from './sources/codeEditor';
import { readControls } from './sources/controls';
import { readCopyMarks } from './sources/copyMarks';
import { readGoogleDocs } from './sources/googleDocs';
import { readKatex } from './sources/katex';
import { readMathJax } from './sources/mathJax';
import { readMathMl } from './sources/mathMl';
import { readMedia, type PictureFor } from './sources/media';
import { readStackedText } from './sources/stackedText';
import { readStyledText } from './sources/styledText';
import { readStyleSheets } from './sources/styleSheets';
import { readSymbolFonts } from './sources/symbolFonts';
import { readWebPage } from './sources/webPage';
import { readWikipedia } from './sources/wikipedia';
import { readWordEquations } from './sources/wordEquations';
import { readWordLists } from './sources/wordLists';
import { splitTables } from './splitTables';

/** Rewrites pasted HTML so that the schema keeps its meaning, and notes what cannot be kept. */
export function readHtml(
  html: string,
  plainText: string,
  notices: Notices,
  pictureFor?: PictureFor,
): HTMLElement {
  checkMarkup(html);
  const body = parseInert(html);
  readCopyMarks(body);
  readStyleSheets(body);

  // Formulas come first: their drawings are the pictures and hidden parts that later steps drop.
  readWikipedia(body, notices);
  readKatex(body, notices);
  readMathJax(body, notices);
  readMathMl(body, notices);
  readWordEquations(body, notices);
  readGoogleDocs(body);
  readWordLists(body);
  readSymbolFonts(body, notices);
  readStackedText(body, notices);
  readStyledText(body, notices);
  readMedia(body, notices, pictureFor);
  tidy(body);
  readCodeEditor(body, notices);
  readWebPage(body, plainText, notices);
  readControls(body);
  // Some programs put the text only in the plain twin.
  if (notices.size === 0 && plainText.trim() && isBlank(body)) {
    checkText(plainText);
    body.replaceChildren(...plainText.split('\n').map(line => create(body, 'p', line)));
  }
  checkText(body.textContent.replace(/\s+/g, ' '));

  // The editor's own copies fit already, and say how deep they are open, which must not change.
  if (!body.querySelector('[data-pm-slice]')) {
    fitBlocks(body);
    splitTables(body, notices);
  }
  return body;
}
