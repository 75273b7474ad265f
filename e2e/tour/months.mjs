import { seededRandom } from '../../test/random.mjs';
import { notion, quizOn, TODAY } from '../../test/records.mjs';

const dayBefore = days =>
  new Date(Date.parse(TODAY) - days * 86_400_000).toISOString().slice(0, 10);

/** Some months of a learner who writes on most days, and keeps up with the cards of only some. */
export function monthsOfStudy(days) {
  const random = seededRandom(20_270_310);
  const [notions, quizzes] = [[], []];
  for (let age = days; age > 0; age--) {
    if (random() < 0.15) continue;
    const reviews = Math.floor(random() * 7);
    for (let count = 1 + Math.floor(random() * 3); count > 0; count--) {
      const card = notion(`Notion ${notions.length + 1}`, { localDate: dayBefore(age) });
      notions.push(card);
      for (let [done, ago, gap] = [0, age, 1]; done < reviews && ago > 0; done++, ago -= gap) {
        const knew = random() < 0.85;
        quizzes.push(quizOn(dayBefore(ago), [card, knew ? 'knew' : 'forgot']));
        gap = knew ? Math.min(16, gap * 2) : 1;
      }
    }
  }
  return { notions, quizzes };
}
