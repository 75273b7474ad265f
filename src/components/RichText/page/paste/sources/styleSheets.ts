import { all } from '../dom';

/** Those that can change what a text says. */
const PROPERTIES = ['font-family', 'font-style', 'font-weight', 'text-decoration'];
const CLASS_RULE = /^(?:\w+)?\.([\w-]+)$/;

/** Excel and Word name their formats by class. A browser that copies has applied them already. */
export function readStyleSheets(body: HTMLElement): void {
  const classed = all(body, '[class]');
  if (classed.length === 0) return;
  const styles = new Map<string, CSSStyleDeclaration>();
  for (const rule of [...body.ownerDocument.styleSheets].flatMap(sheet => [...sheet.cssRules])) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const selector of rule.selectorText.split(', ')) {
      const name = CLASS_RULE.exec(selector)?.[1];
      if (name) styles.set(name, rule.style);
    }
  }
  for (const element of classed) {
    const style = styles.get(element.className);
    if (!style) continue;
    for (const name of PROPERTIES) {
      const value = element.style.getPropertyValue(name) || style.getPropertyValue(name);
      if (value) element.style.setProperty(name, value);
    }
  }
}
