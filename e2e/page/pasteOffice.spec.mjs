import { expect, test } from './test.mjs';

// WebKit hands these over without their comments and without the styles that begin with `mso-`.

const wordItem = (level, marker, text, list = 'l0') =>
  `<p class=MsoListParagraph style='${level > 1 ? `margin-left:${level / 2}in;` : ''}text-indent:-.25in;mso-list:${list} level${level} lfo1'>` +
  `<![if !supportLists]><span style='font-family:${{ '·': 'Symbol', '§': 'Wingdings' }[marker] ?? 'Calibri'}'><span style='mso-list:Ignore'>${marker}` +
  `<span style='font:7.0pt "Times New Roman"'>&nbsp;\n</span></span></span><![endif]>${text}<o:p></o:p></p>\n`;

const EQUATION =
  '<!--[if gte msEquation 12]><m:oMath><m:r>x</m:r></m:oMath><![endif]--><![if !msEquation]>' +
  `<span style='position:relative;top:3.0pt'><![if !vml]><img width=9 height=20 src="x.png" v:shapes="_x0000_i1025"><![endif]></span><![endif]>`;

const CLEANED = {
  'Word’s nested lists': [
    wordItem(1, '·', 'a') + wordItem(2, 'o', 'b') + wordItem(3, '§', 'c') + wordItem(1, '·', 'd'),
    '<ul><li><p>a</p><ul><li><p>b</p><ul><li><p>c</p></li></ul></li></ul></li><li><p>d</p></li></ul>',
  ],
  'Word’s numbered lists': [
    wordItem(1, '3.', 'a') + wordItem(2, 'a)', 'b') + wordItem(1, '·', 'c', 'l1'),
    '<ol start="3"><li><p>a</p><ol type="a"><li><p>b</p></li></ol></li></ol><ul><li><p>c</p></li></ul>',
  ],
  'Word’s Roman numbers': [
    wordItem(1, 'IV.', 'a'),
    '<ol start="4" type="I"><li><p>a</p></li></ol>',
  ],
  'Word’s numbers that skip, and the letter i': [
    wordItem(1, '1.', 'a') +
      wordItem(1, '5.', 'b') +
      wordItem(2, 'h.', 'c') +
      wordItem(2, 'i.', 'd'),
    '<ol><li><p>a</p></li></ol><ol start="5"><li><p>b</p><ol start="8" type="a"><li><p>c</p></li><li><p>d</p></li></ol></li></ol>',
  ],
  'Word’s lists with labels': [
    wordItem(1, 'Article 5', 'a') + wordItem(2, '·', 'b') + wordItem(1, 'Step 1:', 'c', 'l1'),
    '<p>Article 5 a</p><ul><li><p>b</p></li></ul><p>Step 1: c</p>',
  ],
  'Word’s outline numbers': [
    wordItem(1, '2.', 'a') +
      wordItem(2, '2.1', 'b') +
      wordItem(2, '2.2.', 'c') +
      wordItem(1, '3.', 'd'),
    '<ol start="2"><li><p>a</p><p>2.1 b</p><p>2.2. c</p></li><li><p>d</p></li></ol>',
  ],
  'Excel’s formats, which stand in a style sheet': [
    '<style><!--td{font-weight:400} .xl65{text-decoration:line-through} .font5{font-family:Symbol}--></style>' +
      '<table><tr><td class=xl65>old</td><td>5 <font class=font5>m</font>g</td></tr></table>',
    '<table><tbody><tr><td><p><s>old</s></p></td><td><p>5 µg</p></td></tr></tbody></table>',
  ],
};

for (const [kind, [html, stored]] of Object.entries(CLEANED)) {
  test(`pasting ${kind}`, async ({ editor }) => {
    await editor.paste({ html });
    expect(await editor.body()).toBe(stored);
    expect(await editor.notice()).toBeUndefined();
  });
}

test('pasting list paragraphs with typed bullets', async ({ editor, engine }) => {
  await editor.paste({
    html: '<style>p{margin:0}</style><p style="mso-list:l0 level1">· one<o:p></o:p></p><p style="mso-list:l0 level1">· two</p>',
  });
  // In WebKit nothing is left to say that they were a list.
  expect(await editor.body()).toBe(
    engine === 'webkit'
      ? '<p>· one</p><p>· two</p>'
      : '<ul><li><p>one</p></li><li><p>two</p></li></ul>',
  );
});

for (const [kind, [html, stored]] of Object.entries({
  'in a sentence': [`<p class=MsoNormal>So ${EQUATION} holds</p>`, '<p>So [formula] holds</p>'],
  alone: [EQUATION, '<p>[formula]</p>'],
})) {
  test(`Word’s equation ${kind} leaves a gap, with a word`, async ({ editor }) => {
    await editor.paste({ html });
    expect(await editor.body()).toBe(stored);
    expect(await editor.notice()).toMatch(/^A formula[^.]*\. [^.]*\.$/);
  });
}
