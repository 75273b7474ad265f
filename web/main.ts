import { keepStorage } from '../src/api/database/storage';
import { createJournal } from '../src/api/journal/journal';
import { keepForOffline } from './offline';

const journal = createJournal();

// SQLite starts in its worker while the screens load. They report a failure to open.
const opening = journal.open();
opening.then(keepStorage, () => undefined);
// The first use of each font is slow. Paid for now, it gives the worker's script time to arrive,
// which would otherwise wait behind the screens.
document.body.getBoundingClientRect();
const screens = import('./mount');
const mayStart = keepForOffline(Promise.allSettled([opening, screens]));
Promise.all([screens, mayStart]).then(([{ mount }]) => mount(journal));
