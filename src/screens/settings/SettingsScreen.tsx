import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { strings } from '../../shared/strings';
import type { TabProps } from '../routes';
import { BackupSection } from './BackupSection';
import { EraseSheet } from './EraseSheet';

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
      </Section>
      <BackupSection />
      <Section title={strings.settings.device} about={strings.settings.aboutDevice}>
        <Row danger label={strings.settings.erase} glyph={Trash} onPress={() => setErasing(true)} />
      </Section>
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </Screen>
  );
}
