import { inlineMath, tableOf } from '../../../test/records.mjs';
import { searchTerms } from '../text/search';
import { previewOf } from './preview';

test('a preview is one line, and never ends in half a character', () => {
  expect(previewOf(`${tableOf([['a', 'b']])}<p>c</p>`)).toBe('a | b · c');
  expect(previewOf(`a${'😀'.repeat(2000)}`)).toBe(`a${'😀'.repeat(159)}`);
});

test.each([
  ['\\frac{a}{b}', 'a/b'],
  ['h\\nu', 'hν'],
  ['E = mc^2', 'E = mc²'],
  ['\\frac{1}{2} m v^{2} + 2 a', '(1/2) mv² + 2a'],
  ['1 \\text{ if 1 a day}', '1 if 1 a day'],
  ['\\frac12', '1/2'],
  ['x = \\frac{-b \\pm \\sqrt{b^2-4ac}}{2a}', 'x = (-b ± √(b²-4ac))/(2a)'],
  ['\\frac{a}{b}c', '(a/b)c'],
  ['\\frac{dy}{dx}', 'dy/dx'],
  ['\\sqrt[3]{x}', '³√x'],
  ['3 \\times 10^{-8}', '3 × 10⁻⁸'],
  ['e^{i\\pi+1}', 'e^(iπ+1)'],
  ['\\Delta G = \\Delta H - T\\Delta S', 'ΔG = ΔH - TΔS'],
  ['\\sin^2\\theta \\cdot \\cos(x)', 'sin²θ · cos(x)'],
  ['\\sup_n a_n \\le \\infty', 'sup_n a_n ≤ ∞'],
  ['\\left( v_{\\text{max}} \\right.', '(v_max'],
  ['90^\\circ, 5\\%', '90°, 5%'],
  ['\\ce{2H2 + O2 -> 2H2O}', '2H₂ + O₂ → 2H₂O'],
  ['\\begin{pmatrix} a & b \\\\ c & d \\end{pmatrix}', 'a b; c d'],
  ['\\constructor{', 'constructor'],
])('the formula %s reads %s', (latex, text) => {
  expect(previewOf(inlineMath(latex))).toBe(text);
});

test('a formula nested without end still has a preview', () => {
  expect(previewOf(inlineMath('{'.repeat(50_000)))).toBe('{'.repeat(160));
});

test.each([1, 100, 3000])('a match after %i paragraphs is shown among its words', count => {
  const filler = '<p>Nothing of interest is said here.</p>';
  const body = `${filler.repeat(count)}<p>It follows the well known Michaelis–Menten law.</p>`;
  expect(previewOf(body, searchTerms('michaelis-menten'))).toBe(
    '…follows the well known Michaelis–Menten law.',
  );
});

test('the words before a match never begin with a divider', () => {
  expect(previewOf('<p>Some words go before</p><p>and then there is a match</p>', ['match'])).toBe(
    '…and then there is a match',
  );
});

test('with a match near the start, or none in the body, the preview is the start', () => {
  expect(previewOf('<p>The heart pumps</p>', ['heart'])).toBe('The heart pumps');
  expect(previewOf('<p>The heart pumps</p>', ['lung'])).toBe('The heart pumps');
});

test('a match in text without spaces keeps whole characters before it', () => {
  expect(previewOf(`${'𠮷'.repeat(50)}の血液`, ['血液'])).toBe(`…${'𠮷'.repeat(11)}の血液`);
});
