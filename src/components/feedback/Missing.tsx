import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { strings } from '../../shared/strings';
import { EmptyState } from './EmptyState';

/** For a link to something that is gone. */
export const Missing = ({ title }: { title: string }): ReactNode => (
  <EmptyState glyph={SearchX} title={title} hint={strings.failure.missingHint} />
);
