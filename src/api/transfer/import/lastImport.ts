import type { Day } from '../../../shared/days';
import { deviceValue } from '../../journal/device';

export interface ChangedSetting {
  id: string;
  before: string;
  after: string;
}

export interface LastImport {
  day: Day;
  notionIds: string[];
  categoryIds: string[];
  /** 0.2.0 stored none of these. */
  importId?: string;
  answers?: number;
  settings?: ChangedSetting[];
}

/** What the last import created, until it is undone. */
export const lastImport = deviceValue<LastImport>('lastImport');
