import { expect } from '@playwright/test';
import { DIAGRAM, labelsInPage } from '../diagram.mjs';
import { drawnSizes, supply } from './files.mjs';

export const rectangleOf = (editor, selector) =>
  editor.evaluate(
    wanted => document.querySelector(wanted)?.getBoundingClientRect().toJSON(),
    selector,
  );

/** Where the open picture is drawn, once it has been fitted and is at rest. */
export async function stageOf(editor) {
  await editor.evaluate(async () => {
    await new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
    await Promise.all(document.getAnimations().map(({ finished }) => finished));
  });
  return rectangleOf(editor, '.stage');
}

export const isOpen = async editor => (await editor.messages('fullScreen')).at(-1)?.isOpen ?? false;

export const pressButton = (editor, label) => editor.click(`.full-screen [aria-label="${label}"]`);

export async function loadDiagram(editor) {
  await supply(editor, DIAGRAM);
  expect(await drawnSizes(editor)).not.toEqual([]);
}

function stampInPage(green) {
  const stamp = document.createElement('div');
  stamp.style.cssText = `position: fixed; top: 0; left: 0; padding: 1px; background: rgb(0 ${green} 0)`;
  stamp.style.forcedColorAdjust = 'none';
  (document.querySelector('dialog') ?? document.body).append(stamp);
}

let stamps = 0;

/** The corners around all labels that can be seen, or null if none can. */
export async function labelsSeen(editor) {
  // WebKit's screenshot is the last frame that it drew. A stamp in the corner tells the present one.
  const stamp = ++stamps;
  await editor.evaluate(stampInPage, stamp);
  let seen;
  await expect(async () => {
    seen = await editor.evaluate(labelsInPage, (await editor.screenshot()).toString('base64'));
    expect(seen.corner).toEqual([0, stamp, 0]);
  }).toPass();
  return seen.labels;
}
