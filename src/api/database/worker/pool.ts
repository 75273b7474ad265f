/** sqlite-wasm names its folder after this. Journals lie there, so it never changes. */
export const POOL_NAME = 'opsqlite-opfs-sahpool';
