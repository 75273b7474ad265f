import { expect } from '@playwright/test';

/** The page reports a change at most this much later. */
const REPORT_INTERVAL_MS = 100;

function selectInPage({ text, edge }) {
  const texts = document.createTreeWalker(document.querySelector('.tiptap'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const start = node.data.indexOf(text);
    if (start < 0) continue;
    const end = start + text.length;
    const [from, to] = { start: [start, start], end: [end, end] }[edge] ?? [start, end];
    // Through the editor, which would undo a jump to its start so soon after it got the focus.
    const { view, commands } = document.querySelector('.tiptap').editor;
    commands.setTextSelection({ from: view.posAtDOM(node, from), to: view.posAtDOM(node, to) });
    return;
  }
  throw new Error(`No text node holds "${text}"`);
}

function centerInPage(selector) {
  const element = document.querySelector(selector);
  element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const { x, y, width, height } = element.getBoundingClientRect();
  return [x + width / 2, y + height / 2];
}

/** The bare editor page as a phone's WebView holds it, in either engine. */
export class EditorPage {
  constructor(browser, site) {
    this.browser = browser;
    this.site = site;
  }

  /** Runs a function in the page. Its argument and its result go as JSON. */
  evaluate = (run, argument) => this.browser.evaluate(run, argument);
  type = text => this.browser.type(text);
  clickAt = (x, y, count = 1) => this.browser.click(x, y, count);
  drag = (from, to) => this.browser.drag(from, to);
  screenshot = () => this.browser.screenshot();

  /** Loads the page anew, and ends in an empty editor. */
  async open() {
    await this.browser.goTo(this.site.editorUrl());
    await this.send({ type: 'look', scheme: 'light', ground: 'paper', textScale: 1 });
    await this.show('');
  }

  /** Any message of `protocol.ts`. The page has handled it when this returns. */
  send(message) {
    return this.evaluate(
      data => void dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  }

  /** Shows a body, and forgets the messages so far. An editor gets the focus, at its start. */
  async show(html, { editable = true, ...rest } = {}) {
    this.shown = html;
    await this.evaluate(() => void window.phone.messages.splice(0));
    await this.send({ type: 'show', html, editable, ...rest });
    if (editable) await this.send({ type: 'focus' });
  }

  /** Keys by Playwright's names, such as `Enter` or `Control+Shift+v`, one after another. */
  async press(...strokes) {
    for (const keys of strokes) await this.browser.press(keys);
  }

  async click(selector, count) {
    await this.clickAt(...(await this.evaluate(centerInPage, selector)), count);
  }

  /** Selects the first `text` within one format, or puts the cursor at its `start` or `end`. */
  select = (text, edge) => this.evaluate(selectInPage, { text, edge });

  /** Pastes through the real clipboard: `{ html }` or `{ plain }`, as another program offers it. */
  async paste(types) {
    await this.browser.fillClipboard(types);
    await this.press('Control+v');
  }

  /** Copies all of a web page, which may use node_modules, and ends in an empty editor. */
  async copyFromPage(html, isDrawn = () => true) {
    await this.browser.goTo(this.site.publish(html));
    await expect.poll(() => this.evaluate(isDrawn)).toBe(true);
    await this.press('Control+a', 'Control+c');
    await this.open();
  }

  /** What the page has sent since `show`, of one type. */
  messages = type =>
    this.evaluate(wanted => window.phone.messages.filter(({ type }) => type === wanted), type);

  cursor = async () => (await this.messages('cursor')).at(-1)?.cursor;

  /** The message that the app would be showing. */
  notice = async () => (await this.messages('notice')).at(-1)?.message;

  /** The body as the app knows it. Unlike a snapshot, this leaves the focus where it is. */
  async body() {
    // Timers of one length fire in order, so a report that is due comes first.
    await this.evaluate(ms => new Promise(done => setTimeout(done, ms)), REPORT_INTERVAL_MS);
    return (await this.messages('content')).at(-1)?.html ?? this.shown;
  }

  /** The text of each element that a CSS selector finds. */
  texts = selector =>
    this.evaluate(
      wanted => Array.from(document.querySelectorAll(wanted), found => found.textContent),
      selector,
    );
}
