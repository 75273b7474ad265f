import { counted, number } from './counting';

export const notions = {
  title: 'Notions',
  one: 'Notion',
  search: 'Search',
  clearSearch: 'Clear',
  empty: 'No notions yet.',
  emptyHint: 'Everything you write down will be listed here. You can also bring in a list.',
  noMatch: 'No notions match.',
  noMatchHint: 'Try fewer words or another category.',
  found: (count: number, isPartial: boolean): string =>
    `${number(count)}${isPartial ? '+' : ''} ${count === 1 ? 'notion' : 'notions'}`,
  stillSearching: (found: string): string => `${found}, still searching…`,
  searching: 'Still searching…',
  searchingHint: 'Many notions have just arrived. Those that match will appear here.',
  conflicts: (count: number): string => `Only conflict copies (${number(count)})`,
  syncState: { pending: 'Pending', synced: 'Synced', conflict: 'Conflict' },
  stops: { some: 'Partly stopped', all: 'Stopped' },
  noBody: 'This notion has no body.',
  hasCopy: 'This notion was changed in two places, and a copy keeps the other text.',
  openCopy: 'Open the copy',
  newerBody:
    'This notion was written with a newer version of the app. Update the app to edit it and to be quizzed on it.',
  missing: 'This notion no longer exists.',
  created: (date: string): string => `Created ${date}`,
  edited: (date: string): string => `Edited ${date}`,
  reviewed: (count: number): string => `Reviewed ${counted('time')(count)}`,
  deleteTitle: 'Delete this notion?',
  deleteMessage: 'This cannot be undone.',
  deleteNotion: 'Delete notion',
} as const;
