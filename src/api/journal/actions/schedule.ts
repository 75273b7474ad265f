import type { Schedule } from '../../../models/cards/replay';
import { stampAfter } from '../../../models/changes/moment';
import { SCHEDULE_SETTING } from '../../../models/settings';
import type { OnProgress } from '../../../shared/progress';
import { applyEdits } from '../apply';
import type { Transaction } from '../transaction';

export async function chooseSchedule(
  tx: Transaction,
  { schedule, onProgress }: { schedule: Schedule; onProgress?: OnProgress },
): Promise<void> {
  await applyEdits(
    tx,
    'settings',
    [SCHEDULE_SETTING],
    (current, id) => ({ ...current, id, value: schedule, updatedAt: stampAfter(tx, current) }),
    onProgress,
  );
}
