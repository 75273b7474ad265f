import { connect } from '../src/api/database/connection';

// SQLite starts in its worker while the screens load. They report a failure to open.
connect().then(
  () => navigator.storage.persist(),
  () => undefined,
);
import('./mount');
