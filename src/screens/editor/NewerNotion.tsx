import type { ReactNode } from 'react';
import { useFiles } from '../../api/hooks/files';
import { Notice } from '../../components/feedback/Notice';
import { BodyHeader } from '../../components/layout/BodyHeader';
import { NotionBody } from '../../components/notion/NotionBody';
import { Text } from '../../components/Text';
import type { Notion } from '../../models/records';
import { strings } from '../../shared/strings';

/** Takes the editor's place for a body in a later format, of which a save could strip parts. */
export const NewerNotion = ({ notion }: { notion: Notion }): ReactNode => (
  <>
    <BodyHeader>
      <Notice kind="info" message={strings.failure.newerBody} />
      <Text variant="title" level={2} selectable>
        {notion.title}
      </Text>
    </BodyHeader>
    <NotionBody bodyHtml={notion.bodyHtml} files={useFiles()} />
  </>
);
