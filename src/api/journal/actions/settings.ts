import type { Schedule } from '../../../models/cards/replay';
import { stampAfter } from '../../../models/changes/moment';
import {
  LIMIT_SETTINGS,
  limitValue,
  SCHEDULE_SETTING,
  type DailyLimits,
} from '../../../models/settings';
import type { OnProgress } from '../../../shared/progress';
import { applyEdits } from '../apply';
import type { Transaction } from '../transaction';

export async function setSetting(
  tx: Transaction,
  id: string,
  value: string,
  onProgress?: OnProgress,
): Promise<void> {
  await applyEdits(
    tx,
    'settings',
    [id],
    current => ({ ...current, id, value, updatedAt: stampAfter(tx, current) }),
    onProgress,
  );
}

export const chooseSchedule = (
  tx: Transaction,
  { schedule, onProgress }: { schedule: Schedule; onProgress?: OnProgress },
): Promise<void> => setSetting(tx, SCHEDULE_SETTING, schedule, onProgress);

export const chooseLimit = (
  tx: Transaction,
  { name, limit }: { name: keyof DailyLimits; limit: number },
): Promise<void> => setSetting(tx, LIMIT_SETTINGS[name], limitValue(limit));
