import { counted } from './counting';

export const notions = {
  title: 'Notions',
  one: 'Notion',
  search: 'Search',
  clearSearch: 'Clear',
  empty: 'No notions yet.',
  emptyHint: 'Everything you write down will be listed here.',
  noMatch: 'No notions match.',
  noMatchHint: 'Try fewer words or another category.',
  noBody: 'This notion has no body.',
  missing: 'This notion no longer exists.',
  created: (date: string): string => `Created ${date}`,
  edited: (date: string): string => `Edited ${date}`,
  reviewed: (count: number): string => `Reviewed ${counted('time')(count)}`,
  deleteTitle: 'Delete this notion?',
  deleteMessage: 'This cannot be undone.',
  deleteNotion: 'Delete notion',
} as const;
