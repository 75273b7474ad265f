import { counted, notionCount } from './counting';

export const exporting = {
  row: 'Export',
  format: 'Markdown',
  exporting: 'Exporting…',
  exported: (notions: number): string => `Exported ${notionCount(notions)} as Markdown files.`,
  handedToBrowser: (notions: number): string =>
    `A zip of ${notionCount(notions)} as Markdown files is ready. Look for it in your downloads.`,
  lacks: (files: number): string =>
    `${counted('picture or sound is', 'pictures or sounds are')(files)} left out, which this device does not have and could not fetch.`,
  notExported: (cause = ''): string => `Nothing was exported. ${cause}`,
  nothing: 'Write a notion first.',
  untitled: 'Untitled',
} as const;
