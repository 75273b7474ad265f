import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import type { Home } from '../../api/hooks/calendar';
import { Row } from '../../components/controls/Row';
import { ResumeRow } from '../../components/quiz/ResumeRow';
import { strings } from '../../shared/strings';
import type { TabProps } from '../routes';

/** The way back into what the app was closed in: a quiz, or an editor. */
export function Unfinished({ home, navigation }: TabProps & { home: Home }): ReactNode {
  const edit = (id: string | null): void =>
    id === null ? navigation.navigate('NewNotion') : navigation.navigate('EditNotion', { id });

  return (
    <>
      {home.interrupted && (
        <ResumeRow quiz={home.interrupted} onResume={id => navigation.navigate('Quiz', { id })} />
      )}
      {home.drafts.map(({ notionId, title }) => (
        <Row
          key={notionId}
          label={strings.calendar.draft(title)}
          detail={strings.calendar.notSaved}
          glyph={PencilLine}
          onPress={() => edit(notionId)}
        />
      ))}
    </>
  );
}
