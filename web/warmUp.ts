import { dayLabels } from '../src/shared/dayLabels';
import { localDay } from '../src/shared/localDay';
import { CSS_SERIF } from '../src/shared/theme';

/** react-native-web's own list. */
const SANS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

/**
 * A browser's first date format and first use of each font take some 50 ms together. This spends
 * them while the page has nothing else to do, as the screens' code is compiled on other threads.
 */
export function warmUp(): void {
  const today = localDay(new Date());
  const text = [dayLabels.full, dayLabels.monthAndYear, dayLabels.weekday].map(label =>
    label(today),
  );
  for (const font of [`bold 2rem ${CSS_SERIF}`, `1rem ${SANS}`, `600 1rem ${SANS}`]) {
    const sample = document.body.appendChild(document.createElement('div'));
    sample.style.font = font;
    sample.textContent = text.join();
    sample.getBoundingClientRect();
    sample.remove();
  }
}
