import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { strings } from '../../shared/strings';
import type { TabProps } from '../routes';
import { BackupSection } from './BackupSection';
import { EraseSheet } from './EraseSheet';

export function SettingsScreen({ navigation }: TabProps): ReactNode {
  const [erasing, setErasing] = useState(false);
  return (
    <Screen scrolls title={strings.settings.title}>
      <Row
        label={strings.categories.title}
        hint={strings.settings.categoriesHint}
        glyph={Tags}
        onPress={() => navigation.navigate('Categories')}
      />
      <BackupSection />
      <Row
        danger
        label={strings.settings.erase}
        hint={strings.settings.eraseHint}
        glyph={Trash}
        onPress={() => setErasing(true)}
      />
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </Screen>
  );
}
