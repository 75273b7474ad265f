// Builders of backup records, for the tests that start from a journal.

let serial = 0;
const nextId = () => `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;
const morningOf = day => `${day}T08:00:00.000Z`;

export const TODAY = '2027-03-10';
export const NOW = `${TODAY}T12:00:00.000Z`;

export const category = (name, fields) => ({
  id: nextId(),
  name,
  color: '#3E9159',
  icon: 'book',
  position: serial,
  createdAt: morningOf(TODAY),
  updatedAt: morningOf(TODAY),
  ...fields,
});

export const notion = (title, { localDate = TODAY, ...fields } = {}) => ({
  id: nextId(),
  categoryId: null,
  title,
  bodyHtml: '',
  createdAt: morningOf(localDate),
  localDate,
  updatedAt: morningOf(localDate),
  ...fields,
});

/** The notions "w0", "w1"…, as an import of 20 a day writes them. */
export const imported = (count, { localDate = TODAY, ...fields } = {}) =>
  Array.from({ length: count }, (_, place) => {
    const start = Date.parse(morningOf(localDate));
    const createdAt = new Date(start - place).toISOString();
    const firstDue = new Date(start + Math.floor(place / 20) * 86_400_000)
      .toISOString()
      .slice(0, 10);
    return notion(`w${place}`, { localDate, createdAt, firstDue, ...fields });
  });

/** One finished quiz on `day`, from pairs of a notion and its result. */
export function quizOn(day, ...results) {
  const id = nextId();
  const at = `${day}T09:00:00.000Z`;
  return {
    session: {
      id,
      categoryIds: [],
      notionIds: results.map(([card]) => card.id),
      retryOf: null,
      mode: 'due',
      size: results.length,
      startedAt: at,
      finishedAt: at,
      status: 'finished',
    },
    answers: results.map(([card, result]) => ({
      id: nextId(),
      sessionId: id,
      notionId: card.id,
      result,
      answeredAt: at,
      localDate: day,
    })),
  };
}

export const backupOf = ({ categories = [], notions = [], quizzes = [] }) => ({
  format: 'notes-quiz-backup',
  version: 1,
  exportedAt: NOW,
  categories,
  notions,
  quizSessions: quizzes.map(({ session }) => session),
  quizAnswers: quizzes.flatMap(({ answers }) => answers),
});

const escaped = text => text.replace(/&/g, '&amp;').replace(/"/g, '&quot;');

export const inlineMath = latex =>
  `<span data-type="inline-math" data-latex="${escaped(latex)}"></span>`;

export const blockMath = latex =>
  `<div data-type="block-math" data-latex="${escaped(latex)}"></div>`;

export const tableOf = rows =>
  `<table><tbody>${rows
    .map(cells => `<tr>${cells.map(cell => `<td><p>${cell}</p></td>`).join('')}</tr>`)
    .join('')}</tbody></table>`;
