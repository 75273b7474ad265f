import type { Day } from '../../../shared/days';
import { deviceValue } from '../../journal/device';

export interface LastImport {
  day: Day;
  notionIds: string[];
  categoryIds: string[];
  /** 0.2.0 stored neither of these. */
  importId?: string;
  answers?: number;
}

/** What the last import created, until it is undone. */
export const lastImport = deviceValue<LastImport>('lastImport');
