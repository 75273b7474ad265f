// Once, before the test files that each start a PostgreSQL side by side.
import { ensurePostgres } from './postgres.mjs';

ensurePostgres();
