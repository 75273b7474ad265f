// scripts/build-server.mjs fills these in.

declare const VERSION: string;
/** The hash of the editor page's script, as a source for a content security policy. */
declare const EDITOR_SCRIPT_HASH: string;
