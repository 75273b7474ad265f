import { cardsOf, noteOf } from '../../../../test/ankiNotes';
import { BASIC, CLOZE, OCCLUSION, REVERSED } from '../../../../test/ankiPackage.mjs';
import { ANSWER_LINE } from '../../body/answerLine';
import { picturesIn } from '../../cards/pictures';
import { sidesOf } from '../../cards/sides';

/** A note of a type with one template, from its fields by name. */
const read = (front, back, fields, { css, isCloze, ...options } = {}) =>
  noteOf(
    { fields: Object.keys(fields), templates: [[front, back]], css: css ?? '', isCloze },
    Object.values(fields),
    options,
  );
const cards = (...note) => cardsOf(read(...note).notions);
const QA = { Q: 'question', A: 'answer' };

describe('a template', () => {
  test.each([
    ['{{ Q }}', '{{FrontSide}}<hr id=answer>{{A}}'],
    ['{{Q}}', '{{FrontSide}}{{A}}'],
    ['{{Q}}', '{{Q}}<br>{{A}}'],
    ['{{Q}}', '{{A}}<hr>{{Q}}'],
    ['{{{Q}}}', '{{A}}'],
    ['{{=<% %>=}}<%Q%>', '{{A}}'],
    ['{{#A}}{{^Empty}}{{Q}}{{/Empty}}{{/A}}{{#Empty}}{{A}}{{/Empty}}', '{{A}}{{^Q}}no{{/Q}}'],
    ['{{edit:text:Q}}{{Unknown}}', '{{clickable::A}}'],
    ['{{Q}}{{type:A}}', '{{Q}}<hr id=answer>{{type:A}}'],
    ['{{Q}} {{type:nc:A}}', '{{FrontSide}}'],
    ['{{Q}}{{tts en_US voices=A,B:A}}[anki:tts lang=en]{{A}}[/anki:tts]', '{{A}}{{tts en_US:A}}'],
    ['{{Q}}<!-- {{A}} {{#A}} --><script>a = "{{A}}"</script>', '{{A}}<script>b</script>'],
    ['{{Q}}<div style="DISPLAY : none">{{A}}</div>', '{{FrontSide}}{{A}}'],
    [
      '<p>{{Deck}} | {{Type}}</p>{{Q}}{{#Tags}}<p>Tags: {{Tags}}</p>{{/Tags}}',
      '{{Subdeck}}<br>{{A}}',
    ],
    [
      '{{Q}}<a href="https://a.org"><img src="_logo.png"></a>[sound:_beep.mp3]',
      '{{A}}<button>Flip</button>',
    ],
  ])('%j asks the question, and %j answers it', (front, back) =>
    expect(
      read(front, back, { ...QA, Empty: ' <br><div></div>' }, { tags: 'answer' }).notions,
    ).toMatchObject([{ title: 'question', bodyHtml: '<p>answer</p>' }]),
  );

  test.each([
    '{{Q}} {{hint:H}}',
    '{{Q}}<details><summary>Hint</summary>{{H}}</details>',
    '{{Q}}<a href="#" onclick="show()">Show hint</a><div style="display:none">{{H}}</div>',
    '{{Q}}<button>Hint</button><br><div class="closed">{{H}}</div>',
  ])('keeps the hint of %j for the back', front => {
    const [[asks, answer]] = cards(
      front,
      '{{FrontSide}}<hr>{{A}}',
      { ...QA, H: 'clue' },
      { css: '.closed{display:none}' },
    );
    expect(asks).toBe('question');
    expect(answer).toMatch(/^(Hint\n)?clue\nanswer$/);
  });

  test('keeps a hint that its back does not have', () =>
    expect(cards('{{Q}}{{hint:H}}', '{{A}}', { ...QA, H: 'clue' })).toEqual([
      ['question', 'answer\nclue'],
    ]));

  test.each([
    ['.x { display: none }', true],
    ['/* a */ p, #qa div > i.x { color: red; visibility: hidden; }', true],
    ['@import "a.css"; .card1 .x { opacity: 0 }', true],
    ['.x { color: transparent } .x:hover { color: black }', true],
    ['.x { display: none !important } #y { display: inline }', true],
    ['#y { display: inline } .x { display: none }', false],
    ['.x { opacity: 0; animation: appear 1s forwards }', false],
    ['.x { display: none } .x { display: inline }', false],
    ['.mobile .x, .card2 .x, .x::before { display: none }', false],
    ['@media (max-width: 1px) { .x { display: none } }', false],
    ['/* .x { display: none } */', false],
  ])('with the style %j hides: %s', (css, hides) =>
    expect(cards('<div>{{Q}}<i class=x id=y>!</i></div>', '{{A}}', QA, { css })[0][0]).toBe(
      hides ? 'question' : 'question!',
    ),
  );

  test('may reveal on its back what its front hides', () =>
    expect(
      cards('{{Q}}<p class=a>{{A}}</p>', '<div class=back>{{FrontSide}}</div>', QA, {
        css: '.a { visibility: hidden } .back .a { visibility: visible }',
      }),
    ).toEqual([['question', 'answer']]));

  test('keeps its own prompts on the card, and out of the title', () => {
    const { notions } = read(
      '<div>?</div><hr><div>Capital</div><div>{{Capital}}</div>',
      '<div id=answer>{{Country}}</div><hr><div>Capital</div><div>{{Capital}}</div>',
      { Capital: 'Lima', Country: 'Peru' },
    );
    expect(notions).toMatchObject([
      { title: 'Lima', bodyHtml: `<p>?</p><hr><p>Capital</p><p>Lima</p>${ANSWER_LINE}<p>Peru</p>` },
    ]);
  });

  test.each([
    [
      '<div id=q></div><script>draw(`{{Q}}`, `{{A}}`)</script>',
      '<script>draw(`{{Q}}`, `{{A}}`)</script>',
    ],
    ['<div hidden>{{Q}}</div>Loading…', '{{FrontSide}}<div hidden>{{A}}</div>'],
    ['{{tts en_US:Q}}', '{{Q}}<hr>{{A}}'],
  ])('that leaves its fields to a script or a voice still gives them: %j', (front, back) =>
    expect(cards(front, back, QA)).toEqual([['question', 'answer']]),
  );

  test.each([
    ['furigana', '<p><ruby>日本<rt>にほん</rt></ruby>の<ruby>本<rt>ほん</rt></ruby>'],
    ['kana', '<p>にほんのほん'],
    ['kanji', '<p>日本の本'],
  ])('reads %s', (filter, start) => {
    const { notions } = read('{{Q}}', `{{${filter}:A}}`, {
      Q: 'q',
      A: '日本[にほん]の&nbsp;本[ほん][sound:a.mp3]',
    });
    expect(notions[0].bodyHtml).toContain(`${start}<span data-type="sound"`);
  });

  test('can make a formula, a picture or a sound of a field', () =>
    expect(
      cards('\\({{Q}}\\)<img src="{{P}}.png">', '[sound:{{P}}.mp3]', { Q: 'x^2', P: 'a' }),
    ).toEqual([['$x^2$[picture]', '[sound]']]));

  test.each([
    ['{{#Q}}{{Q}}', '', 'never closes the section “Q”'],
    ['{{Q}}{{/Q}}', '', 'that is not open'],
    ['{{#Q}}'.repeat(100_000), '', 'nested too deeply'],
    ['{{Q}}'.repeat(300_000), '', 'larger than'],
    ['Only its own words', '{{A}}', 'front of a card is empty'],
    ['{{tts en_US:Q}}', '{{Q}}', 'only in speech'],
    [
      '<div style="position:absolute">{{P}}</div><div style="visibility:hidden">{{P}}</div>',
      '{{P}}',
      'over another',
    ],
  ])('that makes no fair card gives the cause: %#', (front, back, cause) =>
    expect(read(front, back, { ...QA, P: '<img src=a>' })).toMatchObject({
      notions: [],
      causes: [expect.stringContaining(cause)],
    }),
  );

  test('tells of a field that no card shows', () => {
    expect(read('{{Q}}', '{{A}}', { ...QA, Source: 's' }).hasUnshownField).toBe(true);
    expect(read('{{#On}}{{Q}}{{/On}}', '{{A}}', { ...QA, On: 'y' }).hasUnshownField).toBe(false);
  });
});

describe('a note’s cards', () => {
  const partsOf = ({ notions }) =>
    notions.map(({ place, cards }) => [
      place,
      ...cards.map(({ card, part }) => `${card.ord} ${part}`),
    ]);

  test.each([
    [['dog', 'Hund'], 'Hund'],
    [['<img src=a.png>', 'Hund [sound:a.mp3]'], 'Hund [sound]'],
  ])('that mirror each other are one notion: %j', (fields, answer) => {
    const note = noteOf(REVERSED, fields);
    expect(partsOf(note)).toEqual([[0, '0 whole', '1 reverse']]);
    const [forward, back] = cardsOf(note.notions);
    expect([forward[1], back]).toEqual([answer, [...forward].reverse()]);
  });

  test('that do not, get a notion each, and one that is broken takes no other with it', () => {
    const templates = [...REVERSED.templates, ['{{#Back}}', ''], ['Say {{Back}}', '{{Front}}']];
    const note = noteOf({ ...BASIC, templates }, ['dog', 'Hund'], { ords: [1, 2, 3, 4] });
    expect(partsOf(note)).toEqual([
      [1, '1 whole'],
      [3, '3 whole'],
    ]);
    expect(note.causes).toEqual([
      expect.stringContaining('never closes'),
      expect.stringContaining('no template'),
    ]);
  });

  test('with a picture for a front are named by their backs', () =>
    expect(noteOf(BASIC, ['<img src=a.png alt=Flag>', 'Peru']).notions[0].title).toBe('Peru'));

  test('are those that the package lists', () => {
    const note = noteOf(CLOZE, ['{{c2::a}} {{c3::b}}', 'as {{c2::a}}'], { ords: [0, 1] });
    expect(note.notions[0].bodyHtml).toBe(
      `<p><span data-hidden="c0000002">a</span> b</p>${ANSWER_LINE}<p>as a</p>`,
    );
    expect(note.causes).toEqual(['its card for cloze 1 hides nothing.']);
  });

  test('of a cloze note with no cloze make a plain card', () =>
    expect(cardsOf(noteOf(CLOZE, ['test', 'extra']).notions)).toEqual([['test', 'extra']]));

  test('that show different cloze fields get a notion each', () => {
    const front = '<div>{{cloze:One}}</div><div>{{cloze:Two}}</div>';
    const fields = { One: '{{c1::a}} …', Two: 'a {{c2::b}}' };
    expect(cards(front, front, fields, { isCloze: true })).toEqual([
      ['? …', 'a'],
      ['a ?', 'b'],
    ]);
  });

  test('follow sections for their own cloze', () =>
    expect(
      cards(
        '{{#c1}}Who?{{/c1}}{{^c1}}When?{{/c1}} {{cloze:T}}',
        '{{cloze:T}}',
        { T: '{{c1::a}} {{c2::b}}' },
        { isCloze: true },
      ),
    ).toEqual([
      ['Who? ? b', 'a'],
      ['When? a ?', 'b'],
    ]));

  test('hide a picture, a sound or a word with its reading', () => {
    const text = 'See {{c1::<img src=a.png>}} {{c2::[sound:a.mp3]}} {{c3::本[ほん]}}';
    const found = cards(
      '{{furigana:cloze:T}}{{type:cloze:T}}{{tts ja:cloze-only:T}}',
      '{{furigana:cloze:T}}',
      { T: text },
      { isCloze: true },
    );
    expect(found.map(([front]) => front)).toEqual([
      'See ? [sound] 本 (ほん)',
      'See [picture] ? 本 (ほん)',
      'See [picture] [sound] ?',
    ]);
  });

  test('keep a picture that stands in a block of code', () =>
    expect(noteOf(BASIC, ['q', '<pre>a<img src=a.png></pre>']).notions[0].bodyHtml).toMatch(
      /^<pre><code>a<\/code><\/pre><p><img[^>]*><\/p>$/,
    ));

  test('from the web do not make a cloze’s back say its sentence twice', () => {
    const [notion] = noteOf(CLOZE, ['A {{c1::b}} <img src="https://a.org/b.png"> c', '']).notions;
    expect(sidesOf(notion, 'c0000001').back).toMatchObject({ title: null, titleInBody: 'A b c' });
  });

  test('link to a picture on the web, and mark one that is missing', () => {
    const { notions, media } = noteOf(BASIC, [
      'q',
      '<img src="https://a.org/b.png"> <img src="lost.png">',
    ]);
    expect(notions[0].bodyHtml).toBe(
      '<p><a href="https://a.org/b.png">[picture at a.org]</a> [missing: lost.png]</p>',
    );
    expect(media.list).toMatchObject({ files: [], leftOut: [{ where: 'lost.png' }] });
  });
});

describe('in the style of a shared deck', () => {
  test('for medicine, what a button opens is on the back, and its trimmings are gone', () => {
    const trimmings = `<div hidden>{{Mode}}</div><a href="https://a.org"><img src="_logo.png"></a>
      {{#Tags}}<div id=tags>{{clickable::Tags}}</div><script>if (a) {b({c: {}})}</script>{{/Tags}}
      <div id=popup><button>&times;</button><a href="">Look up</a></div><style>#popup {display: none}</style>`;
    const opens = name => `{{#${name}}}<span><a href="#" onclick="open()"></a>
      <button><img src="_icon.png"> ${name}</button><div style="display: none;">{{edit:${name}}}</div></span>{{/${name}}}`;
    const { notions } = read(
      `<div>{{edit:cloze:Text}}</div><br>${trimmings}`,
      `<div>{{edit:cloze:Text}}</div><hr>${opens('Lecture')}${opens('Missed')}<p></p><div>{{Extra}}</div>${trimmings}`,
      {
        Text: '{{c1::Insulin}} lowers glucose',
        Extra: 'Beta cells',
        Lecture: 'Slide 4',
        Missed: '',
        Mode: 'y',
      },
      { isCloze: true, tags: 'Endocrine::Insulin' },
    );
    expect(notions[0].bodyHtml).toBe(
      `<p><span data-hidden="c0000001">Insulin</span> lowers glucose</p>${ANSWER_LINE}<p>Slide 4</p><p>Beta cells</p>`,
    );
  });

  test('for Japanese, readings stay off the front and come with the answer', () =>
    expect(
      cards(
        '<div lang=ja>{{furigana:Word}}<div>{{Sentence}}</div></div>',
        '<div class=back>{{furigana:Word}}<!-- {{#Pitch}}{{Pitch}}{{/Pitch}} --><div>{{Meaning}}</div>{{Audio}}</div>',
        {
          Word: '本[ほん]',
          Sentence: '<b>本</b>を読む',
          Meaning: 'book',
          Pitch: '1',
          Audio: '[sound:a.mp3]',
        },
        {
          css: 'ruby rt { visibility: hidden } ruby:hover rt, .back ruby rt { visibility: visible }',
        },
      ),
    ).toEqual([['本\n本を読む', '本 (ほん)\nbook\n[sound]']]));

  test('of choices, the right one is the answer though the front lists it', () =>
    expect(
      cards('{{Q}}<br><button>{{A}}</button><button>{{B}}</button>', '{{FrontSide}}<hr>{{Right}}', {
        Q: 'Which?',
        A: 'Lima',
        B: 'Quito',
        Right: 'Lima',
      }),
    ).toEqual([['Which?\nLima\nQuito', 'Lima']]));
});

describe('Image Occlusion', () => {
  const masked = (masks, picture = 'a.png', options = {}) =>
    noteOf(
      OCCLUSION,
      [
        masks.map(([number, shape]) => `{{c${number}::image-occlusion:${shape}}}`).join('<br>'),
        `<img src="${picture}">`,
        'Heart',
        'More',
      ],
      options,
    );
  const boxesOf = ({ notions }) =>
    picturesIn(notions[0].bodyHtml)[0].boxes.map(({ part, left, top, width, height }) => [
      part.at(-1),
      left,
      top,
      width,
      height,
    ]);

  test('gives a box around each shape, and its labels as text', () => {
    const note = masked([
      [1, 'rect:left=.1:top=.2:width=.3:height=.1:oi=1'],
      [2, 'ellipse:left=.5:top=.5:rx=.1:ry=.4'],
      [2, 'polygon:left=.1:top=.6:points=.5,.5 .7,.6 .6,.8'],
      [0, 'text:left=.1:top=.1:text=Left\\: big:scale=1.'],
    ]);
    expect(boxesOf(note)).toEqual([
      ['1', 0.1, 0.2, 0.3, 0.1],
      ['2', 0.5, 0.5, 0.2, 0.5],
      ['2', 0.1, 0.6, 0.2, 0.3],
    ]);
    expect(note.notions[0].bodyHtml).toMatch(
      /^<p>Heart<\/p><p><img[^>]*><\/p><p>Left: big<\/p><hr[^>]*><p>More<\/p>$/,
    );
  });

  test('turns a shape about its corner, on a picture of any width', () =>
    expect(
      boxesOf(
        masked([[1, 'rect:left=.5:top=.1:width=.2:height=.1:angle=2500']], 'a.png', {
          aspects: [['a.png', 2]],
        }),
      ),
    ).toEqual([['1', 0.45, 0.1, 0.05, 0.4]]));

  test('leaves out a shape that covers nothing, and a note without its picture', () => {
    const masks = [
      [1, 'rect:left=.1:top=.2:width=.3:height=.1'],
      [2, 'rect:left=2:top=x'],
    ];
    expect(masked(masks).causes).toEqual(['its card for cloze 2 hides nothing.']);
    expect(masked(masks, 'lost.png')).toMatchObject({
      notions: [],
      causes: [expect.stringContaining('not in the file')],
    });
  });
});
