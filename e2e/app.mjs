import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { backupOf } from '../test/records.mjs';
import { PASSWORD } from '../test/server.mjs';

/** The app as a learner sees it: by names on screen. */
export class App {
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
    this.frame = page.frameLocator(':not([inert]) > iframe:visible');
    this.body = this.frame.getByRole('textbox', { name: 'Body' });
    this.article = this.frame.getByRole('article');
    this.rows = page.getByTestId('notion-row').filter({ visible: true });
    this.streak = page.getByTestId('streak');
    this.syncStatus = page.getByTestId('sync-status');
    this.alert = page.getByRole('alert');
  }

  goTo = path => this.page.goto(this.origin + path);
  button = name => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  field = name => this.page.getByRole('textbox', { name, exact: true });
  text = text => this.page.getByText(text).filter({ visible: true });
  day = day => this.page.getByTestId(`day-${day}`);
  item = name => this.page.getByRole('listitem').filter({ hasText: name });
  choose = name => this.page.getByRole('radio', { name, exact: true }).click();
  tab = name => this.page.getByRole('tab', { name }).click();

  /** At the root, a new install goes on without an account. */
  async open(path) {
    const response = await this.goTo(path);
    if (path !== '/') return response;
    const title = await this.page.getByRole('heading', { level: 1 }).textContent();
    if (title === 'Notes Quiz Learning') {
      await this.button('Use without an account').press('Enter');
      await this.page.getByRole('tablist').waitFor();
    }
    return response;
  }

  /** Waits until the app would start offline. */
  installed = () => this.page.waitForFunction(() => navigator.serviceWorker.controller);

  /** From the Sign-in screen. */
  async signIn(email, { isNew = false, password = PASSWORD } = {}) {
    if (isNew) await this.press('New here?');
    await this.field('E-mail').fill(email);
    await this.field('Password').fill(password);
    await this.press(isNew ? 'Create account' : 'Sign in');
  }

  async press(...names) {
    for (const name of names) await this.button(name).click();
  }

  async pickFile(file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press('Restore'),
    ]);
    await chooser.setFiles(
      typeof file === 'string'
        ? file
        : { name: 'backup.json', mimeType: 'application/json', buffer: file },
    );
  }

  /** Fills the journal by restoring a backup, and ends on the calendar. */
  async seed(journal) {
    await this.open('/settings');
    await this.pickFile(Buffer.from(JSON.stringify(backupOf(journal))));
    await expect(this.text(/^Restored/)).toBeVisible();
    await this.tab('Calendar');
  }

  async downloadBackup() {
    // Through the tab where there is one, as a reload would cut off a write in progress.
    const tabs = await this.page.getByRole('tablist').isVisible();
    await (tabs ? this.tab('Settings') : this.open('/settings'));
    const download = this.page.waitForEvent('download');
    await this.press('Back up');
    return JSON.parse(await readFile(await (await download).path(), 'utf8'));
  }

  /** Opens the editor on a new notion, with the cursor in the body. */
  async startNotion(title) {
    await this.open('/new');
    await this.field('Title').fill(title);
    await this.body.click();
  }

  async save() {
    await this.press('Save');
    await expect(this.button('Save')).toBeHidden();
    // A browser goes back in its history a moment after the screen has.
    await expect(this.page).not.toHaveURL(/\/(new|edit)(\?|$)/);
  }

  async openNotion(title) {
    await this.open('/notions');
    await this.rows.filter({ hasText: title }).click();
  }

  async insertFormula(latex, layout = 'Inline') {
    await this.press('Math');
    await this.field('LaTeX').fill(latex);
    await this.choose(layout);
    await this.closeFormula('Done');
  }

  async closeFormula(button) {
    await this.press(button);
    await expect(this.field('LaTeX')).toBeHidden();
    await expect(this.body).toBeFocused();
  }

  paste(data) {
    return this.body.evaluate((body, types) => {
      const clipboardData = new DataTransfer();
      for (const [type, value] of Object.entries(types))
        clipboardData.setData(`text/${type}`, value);
      body.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    }, data);
  }

  async centerOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  }

  async doubleTap(name) {
    const point = await this.centerOf(this.button(name));
    await this.page.mouse.click(...point);
    await this.page.waitForTimeout(80);
    await this.page.mouse.click(...point);
  }

  async drag([x, y], [right, down]) {
    const { mouse } = this.page;
    await mouse.move(x, y);
    await mouse.down();
    for (let step = 1; step <= 10; step++) {
      await this.page.waitForTimeout(40);
      await mouse.move(x + (right * step) / 10, y + (down * step) / 10);
    }
    await mouse.up();
  }
}
