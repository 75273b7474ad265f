import { keepStorage } from '../src/api/database/storage';
import { createJournal } from '../src/api/journal/journal';

const journal = createJournal();

// SQLite starts in its worker while the screens load. They report a failure to open.
journal.open().then(keepStorage, () => undefined);
import('./mount').then(({ mount }) => mount(journal));
