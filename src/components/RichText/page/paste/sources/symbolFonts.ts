import { all } from '../dom';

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

export function readSymbolFonts(body: HTMLElement): void {
  for (const element of all(body, SETS_FONT)) {
    const signs = element instanceof HTMLElement && FONTS.get(fontOf(element));
    if (signs) respell(element, signs);
  }
}
