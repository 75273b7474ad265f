import { dayCount, notionCount } from './counting';

export const common = {
  appName: 'Notes Quiz Learning',
  tabs: 'Main',
  back: 'Back',
  cancel: 'Cancel',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  retry: 'Retry',
  save: 'Save',
  all: 'All',
  addNotion: 'Add notion',
  firstNotion: 'Add your first notion.',
  notionCount,
  dayCount,
  percent: (value: number): string => `${value}%`,
} as const;
