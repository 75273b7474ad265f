import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useChooseLimitMutation } from '../../api/hooks/settings';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import type { ExamOutlook } from '../../models/cards/exam';
import { strings } from '../../shared/strings';
import { space } from '../../shared/theme';

const words = strings.calendar.exam;

function Exam({ name, daysLeft, percent, neededADay }: ExamOutlook): ReactNode {
  const styles = useStyles();
  const [choose, { error }] = useChooseLimitMutation();
  return (
    <View style={styles.exam}>
      <Icon glyph={GraduationCap} tone="accent" />
      <View style={styles.words}>
        <View accessible>
          <Text variant="label">{words.when(name, daysLeft)}</Text>
          <Text variant="small" tone="pencil">
            {words.estimate(percent)}
          </Text>
        </View>
        {neededADay !== null && (
          <>
            <Text variant="small">{words.tooFew}</Text>
            <Button
              kind="secondary"
              label={words.raise(neededADay)}
              onPress={() => choose({ name: 'cards', limit: neededADay })}
              style={styles.raise}
            />
          </>
        )}
        <Notice message={error?.message} />
      </View>
    </View>
  );
}

export const Exams = ({ exams }: { exams: ExamOutlook[] }): ReactNode =>
  exams.map(exam => <Exam key={exam.categoryId} {...exam} />);

const useStyles = themedStyles(colors => ({
  exam: {
    flexDirection: 'row',
    gap: space.m,
    paddingVertical: space.m + 2,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { flex: 1, gap: space.s },
  raise: { alignSelf: 'flex-start' },
}));
