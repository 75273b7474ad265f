import { strings } from '../../../../../shared/strings';
import { all } from '../dom';
import type { Notices } from '../notices';

const paired = (typed: string, shown: string): Map<string, string> =>
  new Map([...typed].map((char, at) => [char, shown.charAt(at)]));

/** These fonts draw other signs in the places of Latin letters: "5 mg" in Symbol reads "5 µg". */
const FONTS = new Map([
  [
    'symbol',
    paired(
      'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ"$\'-@\\^¢£¥«¬\u00ad®¯²³´µ¶·¸¹º»¼ÄÅÆÇÈÉÊËÌÍÎÏÐÑÕÖ×ØÙÚÛÜÝÞßáåñò',
      'αβχδεφγηιϕκλµνοπθρστυϖωξψζΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ∀∃∋−≅∴⊥′≤∞↔←↑→↓″≥×∝∂•÷≠≡≈…⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇∏√⋅¬∧∨⇔⇐⇑⇒⇓⟨∑⟩∫',
    ),
  ],
  // Word puts these in by itself for --> and ==>.
  ['wingdings', paired('ßàáâçèóûüJL§', '←→↑↓⇐⇒⇔✗✓☺☹▪')],
]);

/** Word may also move such a character into the private-use area, by this much. */
const PRIVATE_SHIFT = 0xf000;
/** These have no letters or digits of their own, so any that are left stand for other signs. */
const PICTURE_FONT = /^(w(ing|eb)dings|zapf ?dingbats|mt extra)/;
const LATIN_OR_PRIVATE = /[!-~¡-ÿ\uf021-\uf0ff]/;
const SETS_FONT = '[face], [style*="font-family"]';

const fontOf = (element: HTMLElement): string =>
  (element.style.fontFamily || (element.getAttribute('face') ?? ''))
    .replace(/,.*|["']/g, '')
    .toLowerCase();

function respell(node: Node, signs: Map<string, string>): void {
  if (node instanceof Text) {
    node.data = node.data
      .replace(/[\uf020-\uf0ff]/g, char => String.fromCharCode(char.charCodeAt(0) - PRIVATE_SHIFT))
      .replace(/./g, char => signs.get(char) ?? char);
  }
  for (const child of node.childNodes) {
    if (!(child instanceof HTMLElement && fontOf(child))) respell(child, signs);
  }
}

export function readSymbolFonts(body: HTMLElement, notices: Notices): void {
  for (const element of all(body, SETS_FONT)) {
    const font = element instanceof HTMLElement ? fontOf(element) : '';
    const signs = FONTS.get(font);
    if (signs) respell(element, signs);
    if (PICTURE_FONT.test(font) && LATIN_OR_PRIVATE.test(element.textContent)) {
      notices.add(strings.paste.signsUnknown);
    }
  }
}
