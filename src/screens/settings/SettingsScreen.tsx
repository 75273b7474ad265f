import FileUp from 'lucide-react-native/icons/file-up';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Row } from '../../components/controls/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { strings } from '../../shared/strings';
import type { TabProps } from '../routes';
import { BackupSection } from './BackupSection';
import { EraseSheet } from './EraseSheet';
import { ExportRow } from './ExportRow';
import { ReminderSection } from './ReminderSection';
import { ScheduleSection } from './ScheduleSection';

export function SettingsScreen({ navigation }: TabProps): ReactNode {
  const [erasing, setErasing] = useState(false);
  return (
    <Screen scrolls title={strings.settings.title}>
      <Section title={strings.settings.journal}>
        <Row
          label={strings.categories.title}
          glyph={Tags}
          onPress={() => navigation.navigate('Categories')}
        />
        <Row
          label={strings.importing.title}
          glyph={FileUp}
          onPress={() => navigation.navigate('Import')}
        />
        <ExportRow />
      </Section>
      <ReminderSection />
      <ScheduleSection />
      <BackupSection />
      <Section title={strings.settings.device} about={strings.settings.aboutDevice}>
        <Row danger label={strings.settings.erase} glyph={Trash} onPress={() => setErasing(true)} />
      </Section>
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </Screen>
  );
}
