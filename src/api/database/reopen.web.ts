import type * as Twin from './reopen';

// op-sqlite's worker remembers a failed start for as long as the page lives.
export const allowReopen: typeof Twin.allowReopen = () => location.reload();
