import { notionCount } from './counting';

export const exporting = {
  row: 'Export',
  format: 'Markdown',
  exporting: 'Exporting…',
  exported: (notions: number): string => `Exported ${notionCount(notions)} as Markdown files.`,
  handedToBrowser: (notions: number): string =>
    `A zip of ${notionCount(notions)} as Markdown files is ready. Look for it in your downloads.`,
  notExported: (cause = ''): string => `Nothing was exported. ${cause}`,
  nothing: 'Write a notion first.',
  tooLarge: 'An export can hold at most 4 GB.',
  untitled: 'Untitled',
} as const;
