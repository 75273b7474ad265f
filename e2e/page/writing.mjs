export const [A, B] = ['aaaaaaaa', 'bbbbbbbb'];

export const hidden = (id, html) => `<span data-hidden="${id}">${html}</span>`;

export const listOf = (...items) =>
  `<ul>${items.map(item => `<li><p>${item}</p></li>`).join('')}</ul>`;

export const partsIn = editor => editor.texts('[data-hidden]');

export const idsIn = editor =>
  editor.evaluate(() =>
    Array.from(document.querySelectorAll('[data-hidden]'), part => part.dataset.hidden),
  );

/** Does what the formula bar does, to the formula that is open, or else to a new one. */
export async function writeFormula(editor, changes) {
  if (!(await editor.messages('formula')).at(-1)?.formula)
    await editor.send({ type: 'openFormula' });
  const { formula } = (await editor.messages('formula')).at(-1);
  await editor.send({ type: 'setFormula', formula: { ...formula, ...changes } });
  await editor.send({ type: 'closeFormula', keep: true });
}

/** Types as an input method does: each step takes the place of the one before. Chromium only. */
export async function compose({ browser: { page } }, ...steps) {
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', windowsVirtualKeyCode: 229 });
  for (const text of steps.slice(0, -1)) {
    const end = text.length;
    await cdp.send('Input.imeSetComposition', { text, selectionStart: end, selectionEnd: end });
  }
  await cdp.send('Input.insertText', { text: steps.at(-1) });
  await cdp.detach();
}
