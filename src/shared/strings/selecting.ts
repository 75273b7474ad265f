import { notionCount, number } from './counting';

export const selecting = {
  select: 'Select',
  selectAll: 'Select all',
  actions: 'Selected notions',
  selected: (count: number): string => (count > 0 ? `${number(count)} selected` : 'None selected'),
  finding: 'Finding all…',
  move: 'Move',
  stop: 'Stop',
  resume: 'Resume',
  quiz: 'Quiz',
  moveTitle: (count: number): string => `Move ${notionCount(count)} to`,
  deleteTitle: (count: number): string => `Delete ${notionCount(count)}?`,
  deleteNotions: (count: number): string => `Delete ${notionCount(count)}`,
  doing: { move: 'Moving…', stop: 'Stopping…', resume: 'Resuming…', delete: 'Deleting…' },
  done: {
    move: (count: number): string =>
      count > 0 ? `Moved ${notionCount(count)}` : 'Nothing needed moving.',
    stop: (count: number): string =>
      count > 0
        ? `Stopped ${notionCount(count)}. Resume brings back the cards.`
        : 'Nothing was left to stop.',
    resume: (count: number): string =>
      count > 0 ? `Resumed ${notionCount(count)}` : 'Nothing was stopped.',
    delete: (count: number): string => `Deleted ${notionCount(count)}`,
  },
} as const;
