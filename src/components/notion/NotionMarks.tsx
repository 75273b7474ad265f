import CirclePause from 'lucide-react-native/icons/circle-pause';
import Picture from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import type { NotionSummary } from '../../models/notion';
import { strings } from '../../shared/strings';
import { Mark } from './Mark';
import { SyncMark } from './SyncMark';

export const NotionMarks = ({ notion }: { notion: NotionSummary }): ReactNode => (
  <>
    {notion.stops !== 'none' && (
      <Mark glyph={CirclePause} word={strings.notions.stops[notion.stops]} />
    )}
    {notion.hasPicture && <Mark glyph={Picture} word={strings.pictures.picture} isIconOnly />}
    {notion.syncState && <SyncMark state={notion.syncState} />}
  </>
);
