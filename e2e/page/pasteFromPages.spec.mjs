import katex from 'katex';
import { blockMath, inlineMath } from '../../test/records.mjs';
import { expect, test } from './test.mjs';

// These go through the browser's clipboard, which leaves out whatever a page hides.

const KATEX = '<link rel="stylesheet" href="/katex/dist/katex.css">';
const TEX = String.raw`<p>Half is \(\frac12\) of</p><p>\[x^2\]</p><p>it.</p>`;

async function pasteFromPage(editor, html, isDrawn) {
  await editor.copyFromPage(html, isDrawn);
  await editor.press('Control+v');
}

test('KaTeX’s formulas come as formulas, once each', async ({ editor }) => {
  const light = katex.renderToString('3\\times10^8');
  const energy = katex.renderToString('E=mc^2', { displayMode: true });
  await pasteFromPage(editor, `${KATEX}<p>Light: ${light} m/s</p><p>So ${energy} holds.</p>`);
  expect(await editor.body()).toBe(
    `<p>Light: ${inlineMath('3 \\times 10^{8}')} m/s</p><p>So</p>${blockMath('E = m c^{2}')}<p>holds.</p>`,
  );
});

const FORMULAS = String.raw`
\frac{-b\pm\sqrt{b^2-4ac}}{2a}    \frac{- b \pm \sqrt{b^{2} - 4 a c}}{2 a}
\lim_{x\to0}\frac{\sin x}{x}    \lim_{x \rightarrow 0} \frac{\sin x}{x}
\vec{F}=\overline{AB}\dot{y}    \vec{F} = \overline{A B} \dot{y}
a\mp b\lesssim c\mapsto\varepsilon    a ∓ b ≲ c \mapsto ε
{}^{14}_{6}\mathrm{C}    {}_{6}^{14} \mathrm{C}
\left(\frac12\right)^2    {\left( \frac{1}{2} \right)}^{2}
\begin{vmatrix}1&2\\3&4\end{vmatrix}    \left| \begin{matrix}1 & 2 \\ 3 & 4\end{matrix} \right|
a\overset{?}{=}b    a \overset{?}{=} b
x=1\quad2y    x = 1 \quad 2 y
\sout{a}\xcancel{b}\boxed{c}\cancel{d}    \sout{a} \xcancel{b} \boxed{c} \cancel{d}
|x|\not\equiv y    | x | \not \equiv y
\text{5\% a\_b}\mathbb{R}    \text{5\% a\_b} \mathbb{R}
`
  .trim()
  .split('\n')
  .map(line => line.split('    '));

test('formulas keep their signs, accents and brackets', async ({ editor }) => {
  const drawn = FORMULAS.map(([source]) => `<p>a ${katex.renderToString(source)}</p>`);
  await pasteFromPage(editor, KATEX + drawn.join(''));
  expect(await editor.texts('.invalid')).toEqual([]);
  expect((await editor.body()).split(/(?=<p>)/)).toEqual(
    FORMULAS.map(([, latex]) => `<p>a ${inlineMath(latex)}</p>`),
  );
});

for (const output of ['CHTML', 'SVG']) {
  test(`MathJax 2’s ${output} formulas come as formulas`, async ({ editor }) => {
    await pasteFromPage(
      editor,
      `<script src="/mathjax2/MathJax.js?config=TeX-AMS_${output}"></script>${TEX}`,
      () =>
        document.querySelectorAll('[data-mathml]').length === 2 &&
        !window.MathJax.Hub.queue.running,
    );
    expect(await editor.body()).toBe(
      `<p>Half is ${inlineMath('\\frac{1}{2}')} of</p>${blockMath('x^{2}')}<p>it.</p>`,
    );
  });

  test(`MathJax 3’s ${output} formulas leave a gap, with a word`, async ({ editor }) => {
    await pasteFromPage(
      editor,
      `<script src="/mathjax3/es5/tex-${output.toLowerCase()}.js"></script>${TEX}`,
      () => document.querySelectorAll('mjx-assistive-mml').length === 2,
    );
    expect(await editor.notice()).toMatch(/formula/);
    expect(await editor.body()).toBe('<p>Half is [formula] of</p><p>[formula]</p><p>it.</p>');
  });
}

test('MathJax’s equation numbers stay after their equations', async ({ editor }) => {
  await pasteFromPage(
    editor,
    String.raw`<script src="/mathjax2/MathJax.js?config=TeX-AMS_CHTML"></script><p>So</p>
      <p>\[E=m\tag{1}\]</p><p>\begin{align}a&=b\tag{2}\\c&=d\end{align}</p><p>holds</p>`,
    () =>
      document.querySelectorAll('[data-mathml]').length === 2 && !window.MathJax.Hub.queue.running,
  );
  expect(await editor.body()).toBe(
    `<p>So</p>${blockMath(String.raw`E = m \quad \text{(1)}`)}` +
      `${blockMath(String.raw`\begin{aligned}a & = b \quad \text{(2)} \\ c & = d\end{aligned}`)}<p>holds</p>`,
  );
});

test('a link that cannot be kept leaves its text, with a word', async ({ editor }) => {
  await pasteFromPage(editor, '<p>Or <a href="tel:1">call</a></p>');
  expect(await editor.body()).toBe('<p>Or call</p>');
  expect(await editor.notice()).toMatch(/A link/);
});

const PICTURE = 'data:image/svg+xml,%3Csvg xmlns=%22http://www.w3.org/2000/svg%22/%3E';

const STACKS = `<style>
  .stack { display: inline-block; vertical-align: -0.5em }
  .stack > span { display: block }
  .over { border-bottom: 1px solid }
  .unseen { position: absolute; width: 1px; height: 1px; overflow: hidden }
</style>`;

const PAGES = {
  MathML: [
    '<p>Take <math><mfrac><mn>1</mn><mn>2</mn></mfrac></math> cup</p>',
    `<p>Take ${inlineMath('\\frac{1}{2}')} cup</p>`,
  ],
  'a Wikipedia formula': [
    `<p>So <span class="mwe-math-element"><span style="display:none"><math><mi>E</mi></math></span><img src="${PICTURE}" class="mwe-math-fallback-image-inline" alt="{\\displaystyle E=mc^{2}}"></span> holds</p>`,
    `<p>So ${inlineMath('E=mc^{2}')} holds</p>`,
  ],
  'a power that a style sheet raises': [
    '<style>.up{vertical-align:super}</style><p>10<span class="up">9</span></p>',
    '<p>10<sup>9</sup></p>',
  ],
  'text that is raised or lowered by a length': [
    '<style>.up{vertical-align:4px}</style><p>10<span class="up">9</span> m<span style="position:relative;top:-3pt">2</span> CO<small style="position:relative;bottom:-.3em">2</small></p>',
    '<p>10<sup>9</sup> m<sup>2</sup> CO<sub>2</sub></p>',
  ],
  'text that is only nudged, or raised twice over': [
    '<style>sup{position:relative;top:-.5em;vertical-align:baseline}</style><p>A <span style="position:relative;top:1px">tag</span> 10<sup>9</sup></p>',
    '<p>A tag 10<sup>9</sup></p>',
  ],
  'an overline': [
    '<style>span{text-decoration:overline}</style><p>Not <span>A<sub>1</sub>+<span>B</span></span></p>',
    `<p>Not ${inlineMath(String.raw`\overline{A{}_{1}+\overline{B}}`)}</p>`,
  ],
  'a fraction that styles have stacked': [
    `${STACKS}<p>So <span class="stack"><span class="over"><i>a</i> + <i>b</i></span><span class="unseen">/</span><span>2 kg</span></span> it is</p>`,
    `<p>So ${inlineMath(String.raw`\frac{a+b}{\text{2 kg}}`)} it is</p>`,
  ],
  'a power over an index': [
    `${STACKS}<p>PO<span class="stack"><span>3−</span><span>4</span></span> and <span class="stack" style="text-align:right"><sup>14</sup><br><sub>6</sub></span>C</p>`,
    '<p>PO<sub>4</sub><sup>3−</sup> and <sup>14</sup><sub>6</sub>C</p>',
  ],
  'a root whose bar is a border': [
    '<p>So √<span style="border-top:1px solid">x + 1</span></p>',
    `<p>So √${inlineMath(String.raw`\overline{x + 1}`)}</p>`,
  ],
  'a long power': [
    '<p>e<span style="vertical-align:4px">−(x − m)(x − n)/2</span></p>',
    '<p>e<sup>−(x − m)(x − n)/2</sup></p>',
  ],
  'KaTeX’s numbered equation': [
    `${KATEX}<p>So</p>${katex.renderToString('E=m\\tag{1}', { displayMode: true })}<p>holds</p>`,
    `<p>So</p>${blockMath(String.raw`E = m \quad \text{(1)}`)}<p>holds</p>`,
  ],
  icons: [
    '<p>A<svg width="16" height="16"></svg> <svg aria-hidden="true"></svg>tip</p>',
    '<p>A tip</p>',
  ],
  readings: [
    '<p><ruby>肩<rp>(</rp><rt>かた</rt><rp>)</rp></ruby>の<ruby>漢<rt>かん</rt>字<rt>じ</rt></ruby></p>',
    '<p><ruby>肩<rt>かた</rt></ruby>の<ruby>漢<rt>かん</rt></ruby><ruby>字<rt>じ</rt></ruby></p>',
  ],
  links: [
    '<p>See <a href="https://example.org/">the manual</a>, <a href="http://example.org/"><code>a</code></a> or not</p>',
    '<p>See <a href="https://example.org/">the manual</a>, <a href="http://example.org/"><code>a</code></a> or not</p>',
  ],
  'code from an editor': [
    '<div style="font-family:Menlo,monospace;white-space:pre"><div><span>if a:</span></div><br><div><span>    b()</span></div></div>',
    '<pre><code>if a:\n\n    b()</code></pre>',
  ],
  'a heading in a list item': [
    '<p>Steps</p><ol><li><h3>Prophase</h3><p>condense</p></li></ol>',
    '<p>Steps</p><ol><li><p><strong>Prophase</strong></p><p>condense</p></li></ol>',
  ],
  'a disclosure and a row': [
    '<details open><summary>Answer</summary>Forty two</details><div style="display:flex"><span>Mass</span><span>5 kg</span></div><p>End</p>',
    '<p>Answer</p><p>Forty two</p><p>Mass 5 kg</p><p>End</p>',
  ],
  'a row alone': [
    '<div style="display:flex"><span>Mass</span><span>5 kg</span></div>',
    '<p>Mass 5 kg</p>',
  ],
};

for (const [kind, [html, stored]] of Object.entries(PAGES)) {
  test(`copying ${kind} from a page`, async ({ editor }) => {
    await pasteFromPage(editor, html);
    expect(await editor.notice()).toBeUndefined();
    expect(await editor.body()).toBe(stored);
  });
}

for (const [kind, html] of Object.entries({
  'a drawing': '<svg viewBox="0 0 9 9"><circle r="4"/></svg>',
  audio: '<audio controls></audio>',
})) {
  test(`${kind} on a page is left out with a word`, async ({ editor }) => {
    await pasteFromPage(editor, `<p>The cell</p>${html}<p>wall</p>`);
    expect(await editor.notice()).toMatch(/pictures or audio/);
  });
}

test('the editor’s own copy of a link, a reading and a formula pastes unchanged', async ({
  editor,
}) => {
  const html = `<p><a href="https://example.org">a</a> <ruby>肩<rt>かた</rt></ruby> ${inlineMath('x')}</p>`;
  await editor.show(html);
  await editor.press('Control+a', 'Control+x', 'Control+v');
  expect(await editor.body()).toBe(html);
});

test('a copy keeps its spaces and formulas in another notion', async ({ editor }) => {
  const html = `<p>Let ${inlineMath('x')} be  real</p><p></p><p>  ${inlineMath('y')}\ttoo</p>${blockMath('z')}`;
  await editor.show(html);
  await editor.press('Control+a', 'Control+c');
  await editor.open();
  await editor.press('Control+v');
  expect(await editor.body()).toBe(html);
});
