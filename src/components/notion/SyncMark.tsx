import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import type { SyncState } from '../../models/notion';
import { strings } from '../../shared/strings';
import { Mark } from './Mark';

const GLYPHS = { synced: CloudCheck, pending: CloudUpload, conflict: Copy };

export const SyncMark = ({ state }: { state: NonNullable<SyncState> }): ReactNode => (
  <Mark
    glyph={GLYPHS[state]}
    word={strings.notions.syncState[state]}
    tone={state === 'conflict' ? 'danger' : 'pencil'}
    isIconOnly={state === 'synced'}
  />
);
