import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useRememberedQuery } from '../../api/hooks/statistics';
import { Loaded } from '../../components/feedback/Loaded';
import { useAfterPaint } from '../../components/useAfterPaint';
import type { Day } from '../../shared/days';
import type { TabProps } from '../routes';
import { MostForgotten } from './MostForgotten';
import { Remembered } from './Remembered';

/** The sections that belong to no period. They lie below the fold, so the figures go first. */
export const Memory = memo(function Memory({
  today,
  navigation,
}: TabProps & { today: Day }): ReactNode {
  const isPainted = useAfterPaint(true);
  const isFocused = useIsFocused();
  const query = useRememberedQuery(today, { skip: !isPainted || !isFocused });

  return (
    <Loaded query={query}>
      {({ categories, mostForgotten }) => (
        <>
          <Remembered
            categories={categories}
            onStarted={id => navigation.navigate('Quiz', { id })}
          />
          <MostForgotten
            notions={mostForgotten}
            onOpen={id => navigation.navigate('Notion', { id })}
          />
        </>
      )}
    </Loaded>
  );
});
