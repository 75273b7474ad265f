import FileUp from 'lucide-react-native/icons/file-up';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOwnerQuery } from '../../api/hooks/account';
import { Row } from '../../components/controls/Row';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { strings } from '../../shared/strings';
import type { TabProps } from '../routes';
import { AccountSection } from './account/AccountSection';
import { LeaveSection } from './account/LeaveSection';
import { BackupSection } from './BackupSection';
import { EraseSection } from './EraseSection';
import { ExportRow } from './ExportRow';
import { LimitsSection } from './LimitsSection';
import { ReminderSection } from './ReminderSection';
import { ScheduleSection } from './ScheduleSection';

export function SettingsScreen({ navigation }: TabProps): ReactNode {
  const query = useOwnerQuery();
  return (
    <Screen scrolls title={strings.settings.title}>
      <Loaded query={query}>
        {owner => (
          <>
            <AccountSection owner={owner} onSignIn={() => navigation.navigate('SignIn')} />
            <ReminderSection />
            <Section title={strings.settings.journal}>
              <View>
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
              </View>
            </Section>
            <BackupSection hasAccount={owner !== null} />
            <LimitsSection />
            <ScheduleSection />
            {owner ? <LeaveSection /> : <EraseSection />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
